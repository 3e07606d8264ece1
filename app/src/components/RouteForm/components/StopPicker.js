import { isTyped } from '@local-bus-timetable/rules';
import { useState } from 'react';

import NewPlace from './NewPlace';
import PlacePicker from '../../Picker/PlacePicker';
import FullScreenModal from '../../common/FullScreenModal';
import { placeFields } from '../formValues';

/** Chooses a stop's place: a known one or, in a second step, a new one or a stand of its town. */
const StopPicker = ({ label, place, wantsStand, likelyState, onPick, onClose }) => {
  const [draft, setDraft] = useState(wantsStand ? { ...place, name: '' } : null);
  const [text, setText] = useState(place?.city ? '' : place?.name);
  const [openField, setOpenField] = useState(null);

  const back = () => {
    if (openField) setOpenField(null);
    else if (draft && !wantsStand) setDraft(null);
    else onClose();
  };

  const finish = (picked) => {
    onPick(placeFields(picked));
    onClose();
  };
  const describe = ({ name }) => {
    setText(name);
    setDraft({ name, city: '', state: likelyState });
  };

  return (
    <FullScreenModal label={label} onBack={back}>
      {draft ? (
        <NewPlace
          draft={draft}
          openField={openField}
          onOpenField={setOpenField}
          onPick={finish}
          onBack={back}
        />
      ) : (
        <PlacePicker
          label={label}
          initialText={text}
          describeTyped={(name) => `Add “${name}” as a new place`}
          onPick={(picked) => (isTyped(picked) ? describe(picked) : finish(picked))}
          onBack={back}
        />
      )}
    </FullScreenModal>
  );
};

export default StopPicker;
