import { zodResolver } from '@hookform/resolvers/zod';
import { readRightTime, reportBodySchema } from '@local-bus-timetable/rules';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import * as z from 'zod';

import { writeText } from '@/data/contributionWords';
import { sendReport } from '@/state/actions/contributions';
import { dropWrite } from '@/state/actions/outbox';
import { showToast } from '@/state/actions/toast';
import useAction from '@/state/hooks/useAction';

const typedSince = (sent, note) => (note.startsWith(sent) ? note.slice(sent.length) : note);

const formSchema = (route) =>
  z.preprocess(({ placeId, time: typed, ...values }, context) => {
    if (values.reason !== 'wrong_time' || !typed.trim()) return values;
    const { time, problem } = readRightTime(typed, route, placeId);
    if (problem) context.addIssue({ code: 'custom', path: ['time'], message: problem });
    return { ...values, placeId, time };
  }, reportBodySchema);

/** The form of a report on a `route` or, with no `routeId`, of feedback. With an `id`, it is a refused one's. */
const useReportForm = (report, route, onSent) => {
  const { routeId = null, revision, subject, reason, note = '', placeId, time = '' } = report;
  // Sent again after a refusal, it takes the place of the refused one.
  const [id, setId] = useState(() => report.id ?? randomUUID());
  const [isRefused, setIsRefused] = useState(false);
  const send = useAction(sendReport);
  const drop = useAction(dropWrite);
  const toast = useAction(showToast);
  const { control, formState, getValues, handleSubmit, setError, setValue } = useForm({
    resolver: zodResolver(formSchema(route)),
    defaultValues: { routeId, revision, reason, note, placeId, time },
  });
  const { dirtyFields, errors, isSubmitting, isSubmitSuccessful } = formState;

  const submit = handleSubmit(async (body) => {
    const sentNote = getValues('note');
    const { isStored, problem } = await send(id, body, subject);
    setIsRefused(isStored && Boolean(problem));
    if (problem) {
      setError('root', { message: problem });
      // The form gives the reason. A toast that did so too would cover its buttons.
      if (isStored) toast(writeText({ kind: 'report', routeId }, 'refused', { reason: '' }));
      return;
    }
    setId(randomUUID());
    const more = typedSince(sentNote, getValues('note')).trimStart();
    setValue('note', more, { shouldDirty: true });
    if (!more) onSent?.();
  });

  return {
    control,
    submit,
    isRefused,
    isUnsaved: isRefused || Boolean(dirtyFields.note || dirtyFields.time),
    /** So that the second half of a double tap doesn't send the emptied form. */
    canSend: !isSubmitting && !(isSubmitSuccessful && !dirtyFields.note),
    problem: errors.root?.message,
    /** A refused one is in the outbox too. One that was opened from there stays there. */
    discard: () => isRefused && id !== report.id && drop(id),
  };
};

export default useReportForm;
