import { zodResolver } from '@hookform/resolvers/zod';
import { announcementBodySchema, LIMITS } from '@local-bus-timetable/rules';
import { randomUUID } from 'expo-crypto';
import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';

import { announce } from '../../state/actions/moderation';
import useAction from '../../state/hooks/useAction';
import Button from '../common/Button';
import Card from '../common/Card';
import Note from '../common/Note';
import Screen from '../common/Screen';
import TopBar from '../common/TopBar';
import FieldError from '../form/FieldError';
import FormScroller from '../form/FormScroller';
import LeaveGuard from '../form/LeaveGuard';
import TextField from '../form/TextField';

const Announce = ({ navigation }) => {
  // Posted again after a lost reply, it is still one announcement.
  const [id] = useState(randomUUID);
  const post = useAction(announce);
  const { control, formState, handleSubmit, setError } = useForm({
    resolver: zodResolver(announcementBodySchema),
    defaultValues: { title: '', body: '' },
  });
  const { errors, isDirty, isSubmitting, isSubmitSuccessful } = formState;
  useEffect(() => {
    if (isSubmitSuccessful) navigation.replace('Notices');
  }, [isSubmitSuccessful, navigation]);

  const submit = handleSubmit(async (notice) => {
    const error = await post(id, notice);
    if (error) setError('root', { message: error.message });
  });

  return (
    <Screen bar={<TopBar title="Post an announcement" />} progress={isSubmitting}>
      <FormScroller>
        <Note caution icon="informationOutline">
          Every rider sees this in Notices, and those with alerts get a notification. It cannot be
          changed or taken back.
        </Note>
        <Card padded>
          <TextField control={control} name="title" label="Title" limit={LIMITS.noticeTitle} />
          <TextField
            control={control}
            name="body"
            label="Message"
            limit={LIMITS.noticeBody}
            multiline
          />
          <FieldError message={errors.root?.message} />
          <Button filled disabled={isSubmitting} onPress={submit}>
            Post to everyone
          </Button>
        </Card>
      </FormScroller>
      <LeaveGuard title="Discard this announcement?" isUnsaved={isDirty && !isSubmitSuccessful} />
    </Screen>
  );
};

export default Announce;
