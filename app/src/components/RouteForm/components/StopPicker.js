import { isTyped, normalizeName } from '@local-bus-timetable/rules';
import { useState } from 'react';

import PlacePicker from '@/components/Picker/PlacePicker';
import { isWholeTown, placeFields } from '@/components/RouteForm/formValues';
import FullScreenModal from '@/components/common/FullScreenModal';
import { t } from '@/data/translate';

import NewPlace from './NewPlace';

/** A new spelling of the stop's own place is still that place, in the same city and state. */
const asEntered = (name, place) => {
  if (!place?.city || normalizeName(name) !== normalizeName(place.name)) return { name };
  return { ...place, name, kind: isWholeTown(place) ? 'town' : 'stop' };
};

/** Chooses a stop's place: a known one or, in a second step, a new one or a stand of its town. */
const StopPicker = ({ label, place, wantsStand, likelyState, onPick, onClose }) => {
  const [entered, setEntered] = useState(wantsStand ? { ...place, name: '', kind: 'stop' } : null);
  const [text, setText] = useState(place?.city ? '' : place?.name);
  const [openField, setOpenField] = useState(null);

  const back = () => {
    if (openField) setOpenField(null);
    else if (entered && !wantsStand) setEntered(null);
    else onClose();
  };

  const finish = (picked) => {
    onPick(placeFields(picked));
    onClose();
  };
  const describe = ({ name }) => {
    setText(name);
    setEntered(asEntered(name, place));
  };

  return (
    <FullScreenModal label={label} onBack={back}>
      {entered ? (
        <NewPlace
          entered={entered}
          isStand={wantsStand}
          likelyState={likelyState}
          openField={openField}
          onOpenField={setOpenField}
          onPick={finish}
          onBack={back}
        />
      ) : (
        <PlacePicker
          label={label}
          initialText={text}
          describeTyped={(name) =>
            t(asEntered(name, place).kind ? 'form.place.respell' : 'form.place.add', { name })
          }
          onPick={(picked) => (isTyped(picked) ? describe(picked) : finish(picked))}
          onBack={back}
        />
      )}
    </FullScreenModal>
  );
};

export default StopPicker;
