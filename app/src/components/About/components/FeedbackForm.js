import { LIMITS } from '@local-bus-timetable/rules';

import { t } from '../../../data/translate';
import PostingRulesLine from '../../PostingRules/PostingRulesLine';
import useReportForm from '../../Report/useReportForm';
import Button from '../../common/Button';
import Card from '../../common/Card';
import FieldError from '../../form/FieldError';
import LeaveGuard from '../../form/LeaveGuard';
import TextField from '../../form/TextField';

const FeedbackForm = () => {
  const { control, submit, discard, isUnsaved, isSending, problem } = useReportForm({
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
      <Button filled disabled={isSending} onPress={submit}>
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
