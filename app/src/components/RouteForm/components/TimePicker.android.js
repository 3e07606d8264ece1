import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';

/** Android's own dialog, opened once: as a component, it would be reset by every render. */
const TimePicker = ({ initial, onPick, onClose }) => {
  const open = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode: 'time',
      is24Hour: true,
      value: initial,
      onValueChange: (event, date) => {
        onClose();
        onPick(date);
      },
      onDismiss: onClose,
      onError: onClose,
    })
  );
  useEffect(() => {
    open();
  }, []);
  return null;
};

export default TimePicker;
