import { DEFAULT_STATE, STATES } from '@local-bus-timetable/rules';
import { ScrollView } from 'react-native';

import Card from '@/components/common/Card';
import RadioGroup from '@/components/common/RadioGroup';
import Screen from '@/components/common/Screen';
import TopBar from '@/components/common/TopBar';
import { t } from '@/data/translate';
import { stateName } from '@/data/words';

const StatePicker = ({ state, likelyState = DEFAULT_STATE, onPick, onBack }) => {
  const title = t('picker.state');
  const others = [...STATES].sort((a, b) => stateName(a).localeCompare(stateName(b)));
  const states = [likelyState, DEFAULT_STATE, ...others];
  const labels = Object.fromEntries(states.map((each) => [each, stateName(each)]));
  return (
    <Screen bar={<TopBar title={title} onBack={onBack} />}>
      <ScrollView>
        <Card padded>
          <RadioGroup label={title} labels={labels} value={state} onChange={onPick} />
        </Card>
      </ScrollView>
    </Screen>
  );
};

export default StatePicker;
