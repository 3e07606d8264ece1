import { zodResolver } from '@hookform/resolvers/zod';
import { reportBodySchema } from '@local-bus-timetable/rules';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { sendReport } from '../../state/actions/contributions';
import useAction from '../../state/hooks/useAction';

/** The form of a report or, with no route, of feedback. */
const useReportForm = ({ routeId = null, subject, reason, onSent }) => {
  // Sent again after a refusal, it takes the place of the refused one.
  const [id, setId] = useState(randomUUID);
  const send = useAction(sendReport);
  const { control, formState, handleSubmit, reset, setError } = useForm({
    resolver: zodResolver(reportBodySchema),
    defaultValues: { routeId, reason, note: '' },
  });

  const submit = handleSubmit(async (body) => {
    const { problem } = await send(id, body, subject);
    if (problem) {
      setError('root', { message: problem });
      return;
    }
    setId(randomUUID());
    reset();
    onSent?.();
  });

  return {
    control,
    submit,
    hasNote: Boolean(formState.dirtyFields.note),
    isSending: formState.isSubmitting,
    problem: formState.errors.root?.message,
  };
};

export default useReportForm;
