import { LIMITS, moveLaterStops } from '@local-bus-timetable/rules';
import { useEffect, useState } from 'react';
import { useFieldArray, useFormState, useWatch } from 'react-hook-form';

import { emptyStop, timedBefore } from '@/components/RouteForm/formValues';
import Button from '@/components/common/Button';
import Note from '@/components/common/Note';
import SectionTitle from '@/components/common/SectionTitle';
import { t } from '@/data/translate';

import StopCard from './StopCard';
import StopPicker from './StopPicker';

const StopList = ({ form: { control, getValues, setValue, trigger }, isCorrection }) => {
  const { fields, append, remove, swap } = useFieldArray({ control, name: 'stops' });
  const stops = useWatch({ control, name: 'stops' });
  const { errors, isSubmitted } = useFormState({ control });
  const [picking, setPicking] = useState(null);
  // In a correction, the stop whose time she last changed, as it was before.
  const [retimed, setRetimed] = useState(null);

  // A change to one stop can put its neighbours right, or wrong.
  useEffect(() => {
    if (isSubmitted) trigger('stops');
  }, [stops, isSubmitted, trigger]);

  const change = (index, field, value) =>
    setValue(`stops.${index}.${field}`, value, { shouldDirty: true });

  /** Times never go back, so every stop past one that is after midnight is so too. */
  const markMidnight = (index, isAfter) =>
    getValues('stops').forEach((stop, other) => {
      if (isAfter ? other >= index : other <= index) change(other, 'dayOffset', Number(isAfter));
    });

  const changeTime = (index, id, time) => {
    const was = { ...getValues(`stops.${index}`), id };
    if (isCorrection) setRetimed((last) => (last?.id === id ? last : was));
    change(index, 'time', time);
  };
  const moveLater = (index) => {
    moveLaterStops(getValues('stops'), index, retimed).forEach(({ time, dayOffset }, other) => {
      change(other, 'time', time);
      change(other, 'dayOffset', dayOffset);
    });
    setRetimed(null);
  };
  const canMoveLater = (index, id) =>
    retimed?.id === id && Boolean(moveLaterStops(stops, index, retimed));

  const stateBefore = (index) =>
    stops.slice(0, index).findLast(({ place }) => place?.state)?.place.state;

  return (
    <>
      <SectionTitle>{t('form.stops')}</SectionTitle>
      {fields.map((field, index) => (
        <StopCard
          key={field.id}
          number={index + 1}
          stop={stops[index] ?? field}
          before={timedBefore(stops, index)}
          errors={errors.stops?.[index]}
          onPickPlace={() => setPicking({ index })}
          onPickStand={() => setPicking({ index, wantsStand: true })}
          onTime={(time) => changeTime(index, field.id, time)}
          onMoveLater={canMoveLater(index, field.id) && (() => moveLater(index))}
          onMidnight={(isAfter) => markMidnight(index, isAfter)}
          onUntimed={(isUntimed) => change(index, 'isUntimed', isUntimed)}
          onUp={index > 0 && (() => swap(index, index - 1))}
          onDown={index < fields.length - 1 && (() => swap(index, index + 1))}
          onRemove={fields.length > LIMITS.stopsMin && (() => remove(index))}
        />
      ))}
      {fields.length < LIMITS.stopsMax ? (
        <Button icon="plus" onPress={() => append(emptyStop(stops.at(-1).dayOffset))}>
          {t('form.addStop')}
        </Button>
      ) : (
        <Note icon="informationOutline">{t('problems.route.tooManyStops')}</Note>
      )}
      {picking && (
        <StopPicker
          label={t('form.stop', { number: picking.index + 1 })}
          place={stops[picking.index].place}
          wantsStand={picking.wantsStand}
          likelyState={stateBefore(picking.index)}
          onPick={(place) => change(picking.index, 'place', place)}
          onClose={() => setPicking(null)}
        />
      )}
    </>
  );
};

export default StopList;
