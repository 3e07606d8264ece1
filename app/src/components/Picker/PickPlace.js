import { isTyped } from '@local-bus-timetable/rules';
import { useRecoilState } from 'recoil';

import Card from '@/components/common/Card';
import Icon from '@/components/common/Icon';
import ListRow from '@/components/common/ListRow';
import { t } from '@/data/translate';
import { searchFormState } from '@/state/atoms';

import PlacePicker from './PlacePicker';

/** Fills Home's From or To. */
const PickPlace = ({ route, navigation }) => {
  const side = route.params.side === 'to' ? 'to' : 'from';
  const [form, setForm] = useRecoilState(searchFormState);
  const pick = (place) => {
    setForm({ ...form, [side]: place });
    navigation.popTo('Home');
  };

  return (
    <PlacePicker
      label={side === 'to' ? t('picker.to') : t('picker.from')}
      initialText={form[side] && isTyped(form[side]) ? form[side].name : ''}
      onPick={pick}>
      {side === 'to' && form.to && (
        <Card>
          <ListRow
            left={<Icon name="close" />}
            title={t('picker.anyDestination')}
            onPress={() => pick(null)}
          />
        </Card>
      )}
    </PlacePicker>
  );
};

export default PickPlace;
