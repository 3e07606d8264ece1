import { useController } from 'react-hook-form';
import { TextInput, View } from 'react-native';

import FieldError from './FieldError';
import Line from './Line';
import Text from './Text';
import useFieldStyles from './useFieldStyles';

/** A form's labelled text. What runs past `limit` is counted and refused, never cut off. */
const TextField = ({ control, name, label, limit, multiline, Input = TextInput, ...props }) => {
  const styles = useFieldStyles();
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange } = field;
  const length = [...value].length;
  return (
    <View style={styles.field}>
      <Line spread>
        <Text variant="small" tone="muted">
          {label}
        </Text>
        {limit && (multiline || length > limit) && (
          <Text variant="small" tone={length > limit ? 'accent' : 'muted'}>
            {length}/{limit}
          </Text>
        )}
      </Line>
      <Input
        ref={ref}
        aria-label={label}
        aria-invalid={fieldState.invalid}
        value={value}
        onChangeText={onChange}
        multiline={multiline}
        autoComplete="off"
        style={[
          styles.box,
          styles.typed,
          multiline && styles.tall,
          fieldState.invalid && styles.wrong,
        ]}
        {...props}
      />
      <FieldError message={fieldState.error?.message} />
    </View>
  );
};

export default TextField;
