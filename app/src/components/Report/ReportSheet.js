import { LIMITS } from '@local-bus-timetable/rules';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import Sheet from './components/Sheet';
import SheetInput from './components/SheetInput';
import useReportForm from './useReportForm';
import { REASON_LABELS } from '../../data/contributionWords';
import Button from '../common/Button';
import ButtonRow from '../common/ButtonRow';
import RadioGroup from '../common/RadioGroup';
import Text from '../common/Text';
import DiscardDialog from '../form/DiscardDialog';
import FieldError from '../form/FieldError';
import LeaveGuard from '../form/LeaveGuard';
import TextField from '../form/TextField';

const styles = StyleSheet.create({ underToast: { height: 80 } });

const TITLE = 'What is wrong?';

const ReportSheet = ({ routeId, subject, onClose }) => {
  const { control, submit, hasNote, isSending, problem } = useReportForm({
    routeId,
    subject,
    onSent: onClose,
  });
  const { field, fieldState } = useController({ control, name: 'reason' });
  const [isDiscarding, setIsDiscarding] = useState(false);
  const close = () => (hasNote ? setIsDiscarding(true) : onClose());

  return (
    <Sheet label={TITLE} canSwipeAway={!hasNote} onClose={close}>
      <Text role="heading" aria-level={2} variant="time">
        {TITLE}
      </Text>
      <Text variant="small" tone="muted">
        {subject}
      </Text>
      <RadioGroup
        label="Reason"
        labels={REASON_LABELS}
        value={field.value}
        onChange={field.onChange}
      />
      <FieldError message={fieldState.error?.message} />
      <TextField
        control={control}
        name="note"
        label="Note (optional)"
        limit={LIMITS.note}
        multiline
        Input={SheetInput}
      />
      <FieldError message={problem} />
      <ButtonRow>
        <Button onPress={close}>Cancel</Button>
        <Button filled disabled={isSending} onPress={submit}>
          Send report
        </Button>
      </ButtonRow>
      {problem && <View style={styles.underToast} />}
      <LeaveGuard title="Discard this report?" isUnsaved={hasNote} />
      {isDiscarding && (
        <DiscardDialog
          title="Discard this report?"
          onConfirm={onClose}
          onDismiss={() => setIsDiscarding(false)}
        />
      )}
    </Sheet>
  );
};

export default ReportSheet;
