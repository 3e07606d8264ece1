import { targetKey } from '@local-bus-timetable/rules';
import { useState } from 'react';

import KnownPlacePicker from './components/KnownPlacePicker';
import NameForm from './components/NameForm';
import fullName from './components/fullName';
import { t } from '../../data/translate';
import Card from '../common/Card';
import Note from '../common/Note';
import Screen from '../common/Screen';
import TopBar from '../common/TopBar';
import FormScroller from '../form/FormScroller';
import PickerField from '../form/PickerField';

/** Where a moderator renames a place or a city, or merges it into another. */
const Names = () => {
  const [place, setPlace] = useState(null);
  const [isPicking, setIsPicking] = useState(false);
  const [isBusy, setIsBusy] = useState(false);
  return (
    <Screen bar={<TopBar title={t('names.title')} />} progress={isBusy}>
      <FormScroller>
        <Note icon="informationOutline">{t('names.about')}</Note>
        <Card padded>
          <PickerField
            label={t('names.place')}
            placeholder={t('names.choose')}
            value={place && fullName(place)}
            onPress={() => setIsPicking(true)}
          />
        </Card>
        {place && (
          <NameForm
            key={targetKey(place)}
            place={place}
            isBusy={isBusy}
            onBusy={setIsBusy}
            onDone={() => setPlace(null)}
          />
        )}
      </FormScroller>
      {isPicking && (
        <KnownPlacePicker
          label={t('names.place')}
          onPick={setPlace}
          onClose={() => setIsPicking(false)}
        />
      )}
    </Screen>
  );
};

export default Names;
