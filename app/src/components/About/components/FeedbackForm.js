import { LIMITS } from '@local-bus-timetable/rules';

import useReportForm from '../../Report/useReportForm';
import Button from '../../common/Button';
import Card from '../../common/Card';
import FieldError from '../../form/FieldError';
import LeaveGuard from '../../form/LeaveGuard';
import TextField from '../../form/TextField';

const FeedbackForm = () => {
  const { control, submit, hasNote, isSending, problem } = useReportForm({ reason: 'other' });
  return (
    <Card padded>
      <TextField
        control={control}
        name="note"
        label="Your feedback"
        limit={LIMITS.note}
        multiline
      />
      <FieldError message={problem} />
      <Button filled disabled={isSending} onPress={submit}>
        Send feedback
      </Button>
      <LeaveGuard title="Discard your feedback?" isUnsaved={hasNote} />
    </Card>
  );
};

export default FeedbackForm;
