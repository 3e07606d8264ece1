import { View } from 'react-native';

import Text from '@/components/common/Text';
import Touchable from '@/components/common/Touchable';

import FieldError from './FieldError';
import useFieldStyles from './useFieldStyles';

/** A form's field whose value is chosen elsewhere. An `error` takes the place of the `hint`. */
const PickerField = ({ label, heading, value, placeholder, hint, error, onPress }) => {
  const styles = useFieldStyles();
  return (
    <View style={styles.field}>
      {heading ?? (
        <Text aria-hidden variant="small" tone="muted">
          {label}
        </Text>
      )}
      <Touchable
        label={`${label}: ${value || placeholder}`}
        style={[styles.box, styles.inRow, error && styles.wrong]}
        onPress={onPress}>
        <Text tone={value ? 'plain' : 'muted'}>{value || placeholder}</Text>
      </Touchable>
      <FieldError message={error} />
      {hint && !error && (
        <Text variant="small" tone="caution">
          {hint}
        </Text>
      )}
    </View>
  );
};

export default PickerField;
