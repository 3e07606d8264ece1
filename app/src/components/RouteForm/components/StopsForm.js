import { zodResolver } from '@hookform/resolvers/zod';
import { asSeen, routeBodySchema } from '@local-bus-timetable/rules';
import { useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useRef } from 'react';
import { useForm } from 'react-hook-form';

import Note from '@/components/common/Note';
import { t } from '@/data/translate';
import { saveRoute } from '@/state/actions/contributions';
import { hideRoute } from '@/state/actions/moderation';
import { toastState } from '@/state/atoms';
import useAction from '@/state/hooks/useAction';

import FormScreen from './FormScreen';
import NameAndDays from './NameAndDays';
import StopList from './StopList';

/** Says beside Save what stopped it, since the field itself may be far up the page. */
const summarise = ({ operatorName, daysOfService, stops }) => {
  const wrongStops = Array.isArray(stops) ? stops : [];
  const fields = [
    operatorName && t('form.check.name'),
    daysOfService && t('form.check.days'),
    ...wrongStops.map((error, index) => error && t('form.check.stop', { number: index + 1 })),
  ].filter(Boolean);
  return fields.length > 0 ? t('form.check.these', { fields: fields.join(', ') }) : undefined;
};

const addToToast = ({ set }, action) => set(toastState, (toast) => toast && { ...toast, action });

/** One route, stop by stop. `original` is the route that is being edited or replaced. */
const StopsForm = ({ values, draft, original, isRetimed }) => {
  const navigation = useNavigation();
  const form = useForm({ resolver: zodResolver(routeBodySchema), defaultValues: values });
  const { errors, isDirty } = form.formState;
  const [isEdit, isCopy] = [draft.purpose === 'edit', draft.purpose === 'copy'];
  const lastSave = useRef({});
  const send = useAction(saveRoute);
  const hide = useAction(hideRoute);
  const offer = useAction(addToToast);

  /** After a refusal, Save corrects that route. One that only waits for another day is kept too. */
  const idToSave = () => {
    if (isEdit) return original.id;
    const { id, canSendAgain } = lastSave.current;
    return !id || (canSendAgain && isDirty && !isCopy) ? randomUUID() : id;
  };

  const save = async ([body], [double]) => {
    if (double) {
      if (isCopy) await hide(original);
      return { next: ['RouteDetail', { id: double.route.id }] };
    }
    const id = idToSave();
    const payload = isCopy ? { ...body, replaces: original.id, seen: asSeen(original) } : body;
    const { isStored, problem, canSendAgain } = await send(isEdit ? 'edit' : 'add', id, payload);
    lastSave.current = { id, canSendAgain };
    if (problem)
      return { isStored, problem: isStored ? t('form.alsoKept', { reason: problem }) : problem };
    if (!original) {
      offer({
        label: t('form.link.like'),
        onPress: () => navigation.push('RouteForm', { like: id }),
      });
    }
    return { next: ['RouteDetail', { id }] };
  };

  const clearsVotes =
    isEdit && original.status === 'pending' && (isDirty || isRetimed || draft.values);
  return (
    <FormScreen
      form={form}
      draft={draft}
      original={original}
      saveLabel={t('form.save')}
      summary={summarise(errors)}
      votes={clearsVotes ? original.upVotes + original.downVotes : 0}
      checksGaps
      onSave={save}>
      {isEdit && original.status === 'verified' && (
        <Note caution icon="informationOutline">
          {t('problems.route.verified')}
        </Note>
      )}
      <NameAndDays control={form.control} />
      <StopList form={form} isCorrection={Boolean(original)} />
    </FormScreen>
  );
};

export default StopsForm;
