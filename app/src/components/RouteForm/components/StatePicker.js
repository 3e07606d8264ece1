import { STATES } from '@local-bus-timetable/rules';
import { ScrollView } from 'react-native';

import Card from '../../common/Card';
import RadioGroup from '../../common/RadioGroup';
import Screen from '../../common/Screen';
import TopBar from '../../common/TopBar';

const LABELS = Object.fromEntries(STATES.map((state) => [state, state]));

const StatePicker = ({ state, onPick, onBack }) => (
  <Screen bar={<TopBar title="State or territory" onBack={onBack} />}>
    <ScrollView>
      <Card padded>
        <RadioGroup label="State or territory" labels={LABELS} value={state} onChange={onPick} />
      </Card>
    </ScrollView>
  </Screen>
);

export default StatePicker;
