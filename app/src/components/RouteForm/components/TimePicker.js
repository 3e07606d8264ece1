import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';

import ConfirmDialog from '@/components/common/ConfirmDialog';
import { t } from '@/data/translate';

/** iOS has only the wheels, so they get a dialog. The British locale gives them 24 hours. */
const TimePicker = ({ title, initial, onPick, onClose }) => {
  const [date, setDate] = useState(initial);
  return (
    <ConfirmDialog
      title={title}
      confirmLabel={t('form.setTime')}
      onConfirm={() => onPick(date)}
      onDismiss={onClose}>
      <DateTimePicker
        testID="time-wheels"
        mode="time"
        display="spinner"
        locale="en-GB"
        value={date}
        onValueChange={(event, picked) => setDate(picked)}
      />
    </ConfirmDialog>
  );
};

export default TimePicker;
