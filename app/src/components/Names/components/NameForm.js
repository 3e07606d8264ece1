import { zodResolver } from '@hookform/resolvers/zod';
import { LIMITS, newNameSchema } from '@local-bus-timetable/rules';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import * as z from 'zod';

import StatePicker from '@/components/Picker/StatePicker';
import Button from '@/components/common/Button';
import ButtonRow from '@/components/common/ButtonRow';
import Card from '@/components/common/Card';
import FullScreenModal from '@/components/common/FullScreenModal';
import RadioGroup from '@/components/common/RadioGroup';
import FieldError from '@/components/form/FieldError';
import PickerField from '@/components/form/PickerField';
import TextField from '@/components/form/TextField';
import { t } from '@/data/translate';
import { stateName } from '@/data/words';
import { changeName, previewNameChange } from '@/state/actions/names';
import useAction from '@/state/hooks/useAction';

import KnownPlacePicker from './KnownPlacePicker';
import PlanDialog from './PlanDialog';

// The form has one field for a city's name.
const schema = z.preprocess(
  (place) => (place.kind === 'city' ? { ...place, city: place.name } : place),
  newNameSchema
);

/** What `place` is to become. A name that another place already has makes it a merge. */
const NameForm = ({ place, isBusy, onBusy, onDone }) => {
  const { control, handleSubmit, setValue } = useForm({
    resolver: zodResolver(schema),
    defaultValues: place,
  });
  const { kind, state } = useWatch({ control });
  const [openPicker, setOpenPicker] = useState(null);
  const [{ plan, problem }, setOutcome] = useState({});
  const [preview, change] = [useAction(previewNameChange), useAction(changeName)];

  const whileBusy = async (request) => {
    onBusy(true);
    const outcome = await request;
    onBusy(false);
    return outcome;
  };
  const ask = async (to) => setOutcome(await whileBusy(preview({ from: place, to })));
  const confirm = async () => {
    const outcome = await whileBusy(change(plan));
    if (outcome.problem) setOutcome(outcome);
    else onDone();
  };
  const close = () => setOpenPicker(null);
  const pickState = (picked) => {
    setValue('state', picked);
    close();
  };

  return (
    <Card padded>
      <TextField control={control} name="name" label={t('names.newName')} limit={LIMITS.nameMax} />
      <RadioGroup
        label={t('names.kind')}
        labels={{ city: t('names.isCity'), stop: t('names.isStop') }}
        value={kind}
        onChange={(value) => setValue('kind', value)}
      />
      {kind === 'stop' && (
        <TextField control={control} name="city" label={t('picker.city')} limit={LIMITS.nameMax} />
      )}
      <PickerField
        label={t('names.state')}
        value={stateName(state)}
        onPress={() => setOpenPicker('state')}
      />
      <FieldError message={problem} />
      <ButtonRow>
        <Button outlined disabled={isBusy} onPress={() => setOpenPicker('place')}>
          {t('names.mergeInto')}
        </Button>
        <Button filled disabled={isBusy} onPress={handleSubmit(ask)}>
          {t('names.renameIt')}
        </Button>
      </ButtonRow>
      {openPicker === 'place' && (
        <KnownPlacePicker label={t('names.into')} onPick={ask} onClose={close} />
      )}
      {openPicker === 'state' && (
        <FullScreenModal label={t('names.state')} onBack={close}>
          <StatePicker state={state} likelyState={place.state} onPick={pickState} onBack={close} />
        </FullScreenModal>
      )}
      {plan && <PlanDialog plan={plan} onConfirm={confirm} onDismiss={() => setOutcome({})} />}
    </Card>
  );
};

export default NameForm;
