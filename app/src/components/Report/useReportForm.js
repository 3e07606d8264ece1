import { zodResolver } from '@hookform/resolvers/zod';
import { reportBodySchema } from '@local-bus-timetable/rules';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { sendReport } from '@/state/actions/contributions';
import { dropWrite } from '@/state/actions/outbox';
import useAction from '@/state/hooks/useAction';

const typedSince = (sent, note) => (note.startsWith(sent) ? note.slice(sent.length) : note);

/** The form of a report or, with no route, of feedback. With an `id`, it is a refused one's. */
const useReportForm = (report, onSent) => {
  const { routeId = null, revision, subject, reason, note = '' } = report;
  // Sent again after a refusal, it takes the place of the refused one.
  const [id, setId] = useState(() => report.id ?? randomUUID());
  const [isRefused, setIsRefused] = useState(false);
  const send = useAction(sendReport);
  const drop = useAction(dropWrite);
  const { control, formState, getValues, handleSubmit, setError, setValue } = useForm({
    resolver: zodResolver(reportBodySchema),
    defaultValues: { routeId, revision, reason, note },
  });

  const submit = handleSubmit(async (body) => {
    const sentNote = getValues('note');
    const { isStored, problem } = await send(id, body, subject);
    setIsRefused(isStored && Boolean(problem));
    if (problem) {
      setError('root', { message: problem });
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
    isUnsaved: isRefused || Boolean(formState.dirtyFields.note),
    isSending: formState.isSubmitting,
    problem: formState.errors.root?.message,
    /** A refused one is in the outbox too. One that was opened from there stays there. */
    discard: () => isRefused && id !== report.id && drop(id),
  };
};

export default useReportForm;
