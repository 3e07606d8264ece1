import { zodResolver } from '@hookform/resolvers/zod';
import { announcementBodySchema, LIMITS } from '@local-bus-timetable/rules';
import { randomUUID } from 'expo-crypto';
import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useRecoilValue } from 'recoil';

import Button from '@/components/common/Button';
import Card from '@/components/common/Card';
import Message from '@/components/common/Message';
import Note from '@/components/common/Note';
import Screen from '@/components/common/Screen';
import TopBar from '@/components/common/TopBar';
import FieldError from '@/components/form/FieldError';
import FormScroller from '@/components/form/FormScroller';
import LeaveGuard from '@/components/form/LeaveGuard';
import TextField from '@/components/form/TextField';
import { t } from '@/data/translate';
import { announce } from '@/state/actions/moderation';
import { showToast } from '@/state/actions/toast';
import { configState } from '@/state/atoms';
import useAction from '@/state/hooks/useAction';

const isSameNotice = (a, b) => a.title === b?.title && a.body === b?.body;

const AnnouncementForm = ({ navigation }) => {
  // Posted again after a lost reply, it is still one announcement.
  const [id, setId] = useState(randomUUID);
  const [firstPosted, setFirstPosted] = useState(null);
  const [isDone, setIsDone] = useState(false);
  const toast = useAction(showToast);
  const post = useAction(announce);
  const { control, formState, getValues, handleSubmit, setError } = useForm({
    resolver: zodResolver(announcementBodySchema),
    defaultValues: { title: '', body: '' },
  });
  const { errors, isDirty, isSubmitting } = formState;
  useEffect(() => {
    if (isDone) navigation.replace('Notices');
  }, [isDone, navigation]);

  const submit = handleSubmit(async (notice) => {
    const { posted, problem } = await post(id, notice);
    if (problem) {
      setError('root', { message: problem });
    } else if (isSameNotice(posted, announcementBodySchema.safeParse(getValues()).data)) {
      toast(t('moderation.announce.posted'));
      setIsDone(true);
    } else {
      setFirstPosted(posted);
      setId(randomUUID());
    }
  });

  return (
    <Screen bar={<TopBar title={t('moderation.announce.title')} />} progress={isSubmitting}>
      <FormScroller>
        <Note caution icon="informationOutline">
          {t('moderation.announce.warning')}
        </Note>
        <Card padded>
          <TextField
            control={control}
            name="title"
            label={t('moderation.announce.titleField')}
            limit={LIMITS.noticeTitle}
          />
          <TextField
            control={control}
            name="body"
            label={t('moderation.announce.bodyField')}
            limit={LIMITS.noticeBody}
            multiline
          />
          <FieldError
            message={
              firstPosted && t('moderation.announce.firstWentOut', { title: firstPosted.title })
            }
          />
          <FieldError message={errors.root?.message} />
          <Button filled disabled={isSubmitting} onPress={submit}>
            {firstPosted ? t('moderation.announce.postCorrection') : t('moderation.announce.post')}
          </Button>
        </Card>
      </FormScroller>
      <LeaveGuard title={t('moderation.announce.discard')} isUnsaved={isDirty && !isDone} />
    </Screen>
  );
};

const Announce = (props) =>
  useRecoilValue(configState)?.isModerator ? (
    <AnnouncementForm {...props} />
  ) : (
    <Screen bar={<TopBar title={t('moderation.announce.title')} />}>
      <Message icon="shieldCheckOutline" title={t('moderation.onlyModerators')} />
    </Screen>
  );

export default Announce;
