import { LIMITS } from '@local-bus-timetable/rules';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import PostingRulesLine from '@/components/PostingRules/PostingRulesLine';
import useReportForm from '@/components/Report/useReportForm';
import Button from '@/components/common/Button';
import ButtonRow from '@/components/common/ButtonRow';
import RadioGroup from '@/components/common/RadioGroup';
import Text from '@/components/common/Text';
import DiscardDialog from '@/components/form/DiscardDialog';
import FieldError from '@/components/form/FieldError';
import LeaveGuard from '@/components/form/LeaveGuard';
import TextField from '@/components/form/TextField';
import { reasonLabels, subjectText } from '@/data/contributionWords';
import { t } from '@/data/translate';

import Sheet from './Sheet';
import SheetInput from './SheetInput';

const styles = StyleSheet.create({ underToast: { height: 80 }, hint: { marginBottom: 10 } });

const Reason = ({ control, subject }) => {
  const { field, fieldState } = useController({ control, name: 'reason' });
  return (
    <>
      <Text variant="small" tone="muted">
        {subjectText(subject)}
      </Text>
      <RadioGroup
        label={t('report.reason')}
        labels={reasonLabels()}
        value={field.value}
        onChange={field.onChange}
      />
      <Text variant="small" tone="muted" style={styles.hint}>
        {t('report.otherCovers')}
      </Text>
      <FieldError message={fieldState.error?.message} />
    </>
  );
};

/** It also edits feedback that was refused, which has no route and no reason to choose. */
const ReportSheet = ({ report, onClose }) => {
  const form = useReportForm(report, onClose);
  const { control, submit, discard, isRefused, isUnsaved, isSending, problem } = form;
  const [isDiscarding, setIsDiscarding] = useState(false);
  const close = () => (isUnsaved ? setIsDiscarding(true) : onClose());
  const { routeId, subject } = report;
  const title = routeId ? t('report.title') : t('report.feedback');

  return (
    <Sheet label={title} canSwipeAway={!isUnsaved} onClose={close}>
      <Text role="heading" aria-level={2} variant="time">
        {title}
      </Text>
      {routeId && <Reason control={control} subject={subject} />}
      <TextField
        control={control}
        name="note"
        label={routeId ? t('report.note') : t('report.yourFeedback')}
        limit={LIMITS.note}
        multiline
        Input={SheetInput}
      />
      <FieldError message={problem} />
      <PostingRulesLine />
      <ButtonRow>
        <Button onPress={close}>{t('common.cancel')}</Button>
        {isRefused && <Button onPress={onClose}>{t('report.keep')}</Button>}
        <Button filled disabled={isSending} onPress={submit}>
          {routeId ? t('report.send') : t('report.sendFeedback')}
        </Button>
      </ButtonRow>
      {problem && <View style={styles.underToast} />}
      <LeaveGuard title={t('report.discard')} isUnsaved={isUnsaved} onDiscard={discard} />
      {isDiscarding && (
        <DiscardDialog
          title={t('report.discard')}
          onConfirm={() => {
            discard();
            onClose();
          }}
          onDismiss={() => setIsDiscarding(false)}
        />
      )}
    </Sheet>
  );
};

export default ReportSheet;
