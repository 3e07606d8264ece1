import { LIMITS } from '@local-bus-timetable/rules';

import PostingRulesLine from '@/components/PostingRules/PostingRulesLine';
import useReportForm from '@/components/Report/useReportForm';
import Button from '@/components/common/Button';
import Card from '@/components/common/Card';
import FieldError from '@/components/form/FieldError';
import LeaveGuard from '@/components/form/LeaveGuard';
import TextField from '@/components/form/TextField';
import { t } from '@/data/translate';

const FeedbackForm = () => {
  const { control, submit, discard, isUnsaved, canSend, problem } = useReportForm({
    reason: 'other',
  });
  return (
    <Card padded>
      <TextField
        control={control}
        name="note"
        label={t('report.yourFeedback')}
        limit={LIMITS.note}
        multiline
      />
      <FieldError message={problem} />
      <PostingRulesLine />
      <Button filled disabled={!canSend} onPress={submit}>
        {t('report.sendFeedback')}
      </Button>
      <LeaveGuard
        title={t('contributions.write.feedback.discard')}
        isUnsaved={isUnsaved}
        onDiscard={discard}
      />
    </Card>
  );
};

export default FeedbackForm;
