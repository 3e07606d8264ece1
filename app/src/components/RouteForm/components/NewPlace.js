import { zodResolver } from '@hookform/resolvers/zod';
import { LIMITS, newPlaceSchema } from '@local-bus-timetable/rules';
import { useForm, useWatch } from 'react-hook-form';
import * as z from 'zod';

import KnownStands from './KnownStands';
import StatePicker from './StatePicker';
import PlacePicker from '../../Picker/PlacePicker';
import Button from '../../common/Button';
import Card from '../../common/Card';
import RadioGroup from '../../common/RadioGroup';
import Screen from '../../common/Screen';
import TopBar from '../../common/TopBar';
import FieldError from '../../form/FieldError';
import FormScroller from '../../form/FormScroller';
import PickerField from '../../form/PickerField';
import TextField from '../../form/TextField';

const KINDS = { town: 'A town or village of its own', stop: 'A stop in a city' };

const schema = z.preprocess(
  (place) => (place.kind === 'town' ? { ...place, city: place.name } : place),
  newPlaceSchema.extend({
    kind: z.enum(Object.keys(KINDS), { error: 'Say which of these it is.' }),
  })
);

/** Asks what a new place is, or every "Bus Stand" would become a city. A draft may know its city. */
const NewPlace = ({ draft, openField, onOpenField, onPick, onBack }) => {
  const { control, formState, handleSubmit, setValue } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { ...draft, kind: draft.city ? 'stop' : '' },
  });
  const { kind, city, state } = useWatch({ control });
  const { errors, isSubmitted } = formState;
  const change = (field, value) => setValue(field, value, { shouldValidate: isSubmitted });

  const pickCity = (picked) => {
    change('city', picked.city ?? picked.name);
    if (picked.state) change('state', picked.state);
    onBack();
  };
  const pickState = (picked) => {
    change('state', picked);
    onBack();
  };
  if (openField === 'city') return <PlacePicker label="City" onPick={pickCity} onBack={onBack} />;
  if (openField === 'state')
    return <StatePicker state={state} onPick={pickState} onBack={onBack} />;

  return (
    <Screen
      bar={<TopBar title={draft.city ? `Stand in ${draft.city}` : 'New place'} onBack={onBack} />}>
      <FormScroller>
        <Card padded>
          <TextField
            control={control}
            name="name"
            label={draft.city ? 'Name of the stand' : 'Name of the place'}
            limit={LIMITS.nameMax}
            autoCapitalize="words"
          />
          {!draft.city && (
            <>
              <RadioGroup
                label="What is this place?"
                labels={KINDS}
                value={kind}
                onChange={(value) => change('kind', value)}
              />
              <FieldError message={errors.kind?.message} />
              {kind === 'stop' && (
                <PickerField
                  label="City"
                  placeholder="Choose the city"
                  value={city}
                  error={errors.city && (city ? errors.city.message : 'Choose the city.')}
                  onPress={() => onOpenField('city')}
                />
              )}
              <PickerField label="State" value={state} onPress={() => onOpenField('state')} />
            </>
          )}
          <Button filled onPress={handleSubmit(onPick)}>
            Use this place
          </Button>
        </Card>
        {kind === 'stop' && city !== '' && <KnownStands town={{ city, state }} onPick={onPick} />}
      </FormScroller>
    </Screen>
  );
};

export default NewPlace;
