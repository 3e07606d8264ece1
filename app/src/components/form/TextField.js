import { useController } from 'react-hook-form';
import { TextInput as BareInput, View } from 'react-native';
import { TextInput } from 'react-native-paper';

import Row from '@/components/common/Row';
import Text from '@/components/common/Text';

import FieldError from './FieldError';
import useFieldStyles from './useFieldStyles';

/** A form's labelled text. What runs past `limit` is counted and refused, never cut off. */
const TextField = ({ control, name, label, limit, multiline, Input = BareInput, ...props }) => {
  const styles = useFieldStyles();
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange } = field;
  const length = [...value].length;
  return (
    <View style={styles.field}>
      <Row spread>
        <Text variant="small" tone="muted">
          {label}
        </Text>
        {limit && (multiline || length > limit) && (
          <Text variant="small" tone={length > limit ? 'accent' : 'muted'}>
            {length}/{limit}
          </Text>
        )}
      </Row>
      <TextInput
        mode="outlined"
        render={(inputProps) => <Input {...inputProps} />}
        error={fieldState.invalid}
        ref={ref}
        aria-label={label}
        aria-invalid={fieldState.invalid}
        value={value}
        onChangeText={onChange}
        multiline={multiline}
        autoComplete="off"
        style={styles.input}
        outlineStyle={styles.outline}
        contentStyle={multiline ? styles.tall : styles.oneLine}
        {...props}
      />
      <FieldError message={fieldState.error?.message} />
    </View>
  );
};

export default TextField;
