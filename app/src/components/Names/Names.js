import { targetKey } from '@local-bus-timetable/rules';
import { useState } from 'react';

import Card from '@/components/common/Card';
import Note from '@/components/common/Note';
import Screen from '@/components/common/Screen';
import TopBar from '@/components/common/TopBar';
import FormScroller from '@/components/form/FormScroller';
import PickerField from '@/components/form/PickerField';
import { t } from '@/data/translate';

import KnownPlacePicker from './components/KnownPlacePicker';
import NameForm from './components/NameForm';
import Pairs from './components/Pairs';
import fullName from './components/fullName';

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
        {place ? (
          <NameForm
            key={targetKey(place)}
            place={place}
            isBusy={isBusy}
            onBusy={setIsBusy}
            onDone={() => setPlace(null)}
          />
        ) : (
          <Pairs />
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
