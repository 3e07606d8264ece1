import { zodResolver } from '@hookform/resolvers/zod';
import {
  cityKey,
  LIMITS,
  newPlaceSchema,
  normalizeName,
  soundKey,
} from '@local-bus-timetable/rules';
import { useForm, useWatch } from 'react-hook-form';
import * as z from 'zod';

import PlacePicker from '@/components/Picker/PlacePicker';
import StatePicker from '@/components/Picker/StatePicker';
import Button from '@/components/common/Button';
import Card from '@/components/common/Card';
import RadioGroup from '@/components/common/RadioGroup';
import Screen from '@/components/common/Screen';
import TopBar from '@/components/common/TopBar';
import FieldError from '@/components/form/FieldError';
import FormScroller from '@/components/form/FormScroller';
import PickerField from '@/components/form/PickerField';
import TextField from '@/components/form/TextField';
import { t } from '@/data/translate';
import { cityName, stateName } from '@/data/words';

import KnownPlaces from './KnownPlaces';

const schema = z.preprocess(
  (place) => (place.kind === 'town' ? { ...place, city: place.name } : place),
  newPlaceSchema.extend({ kind: z.enum(['town', 'stop']) })
);

const isCalled = (name) => (place) =>
  [place.name, place.otherName ?? ''].map(normalizeName).includes(normalizeName(name)) ||
  soundKey(name) === soundKey(place.name);

/**
 * Asks what a new place is and where, or every "Bus Stand" would become a city, and every town be in
 * its neighbour's state. For a stand of a town that is already chosen, it asks only the name.
 */
const NewPlace = ({ entered, isStand, likelyState, openField, onOpenField, onPick, onBack }) => {
  const { control, formState, handleSubmit, setValue } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { kind: '', city: '', state: '', ...entered },
  });
  const { kind, city, state } = useWatch({ control });
  const { errors, isSubmitted } = formState;
  const change = (field, value) => setValue(field, value, { shouldValidate: isSubmitted });

  const setCity = (picked) => {
    change('city', picked.city ?? picked.name);
    change('state', picked.state ?? '');
  };
  const thenBack = (set) => (picked) => {
    set(picked);
    onBack();
  };
  if (openField === 'city')
    return <PlacePicker label={t('form.place.city')} onPick={thenBack(setCity)} onBack={onBack} />;
  if (openField === 'state') {
    const pick = thenBack((picked) => change('state', picked));
    return <StatePicker state={state} likelyState={likelyState} onPick={pick} onBack={onBack} />;
  }

  const title = isStand
    ? t('form.place.standIn', { city: cityName(entered) })
    : t('form.place.new');
  const hasCity = kind === 'stop' && city !== '';
  return (
    <Screen bar={<TopBar title={title} onBack={onBack} />}>
      <FormScroller>
        {!entered.kind && (
          <KnownPlaces
            title={t('form.place.known')}
            text={entered.name}
            fits={isCalled(entered.name)}
            onPick={onPick}
          />
        )}
        <Card padded>
          <TextField
            control={control}
            name="name"
            label={t(isStand ? 'form.place.standName' : 'form.place.name')}
            limit={LIMITS.nameMax}
            autoCapitalize="words"
          />
          {!isStand && (
            <>
              <RadioGroup
                label={t('form.place.kind')}
                labels={{ town: t('form.place.town'), stop: t('form.place.stop') }}
                value={kind}
                onChange={(value) => change('kind', value)}
              />
              <FieldError message={errors.kind && t('form.place.noKind')} />
              {kind === 'stop' && (
                <PickerField
                  label={t('form.place.city')}
                  placeholder={t('form.place.chooseCity')}
                  value={city}
                  error={errors.city && (city ? errors.city.message : t('form.place.noCity'))}
                  onPress={() => onOpenField('city')}
                />
              )}
              <PickerField
                label={t('form.place.state')}
                placeholder={t('form.place.chooseState')}
                value={state && stateName(state)}
                error={errors.state && t('problems.state.missing')}
                onPress={() => onOpenField('state')}
              />
            </>
          )}
          <Button filled onPress={handleSubmit(onPick)}>
            {t('form.place.use')}
          </Button>
        </Card>
        {hasCity && (
          <KnownPlaces
            title={t(state ? 'form.place.knownStands' : 'form.place.knownCities')}
            text={city}
            fits={(place) =>
              state
                ? place.kind === 'stop' && cityKey(place) === cityKey({ city, state })
                : place.kind === 'city' && isCalled(city)(place)
            }
            onPick={state ? onPick : setCity}
          />
        )}
      </FormScroller>
    </Screen>
  );
};

export default NewPlace;
