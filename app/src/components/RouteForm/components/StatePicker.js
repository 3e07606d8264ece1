import { STATES } from '@local-bus-timetable/rules';
import { ScrollView } from 'react-native';

import Card from '../../common/Card';
import Choices from '../../common/Choices';
import PillBar from '../../common/PillBar';
import Screen from '../../common/Screen';

const LABELS = Object.fromEntries(STATES.map((state) => [state, state]));

const StatePicker = ({ state, onPick, onBack }) => (
  <Screen bar={<PillBar title="State or territory" onBack={onBack} />}>
    <ScrollView>
      <Card padded>
        <Choices label="State or territory" labels={LABELS} value={state} onChange={onPick} />
      </Card>
    </ScrollView>
  </Screen>
);

export default StatePicker;
