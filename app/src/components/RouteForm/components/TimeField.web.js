import { parseTime, timeField } from '@local-bus-timetable/rules';
import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import readTypedTime from './readTypedTime';
import { clockTime } from '../../../data/timeWords';
import Text from '../../common/Text';
import useFieldStyles from '../../form/useFieldStyles';

const own = StyleSheet.create({ input: { width: '4.6em', paddingHorizontal: 8 } });

/** The time picker draws nothing in a browser, so there the 24-hour time is typed. */
const TimeField = ({ label, value, isWrong, onChange }) => {
  const styles = useFieldStyles();
  const [typed, setTyped] = useState(null);
  const isTime = timeField.safeParse(value).success;
  return (
    <View style={styles.inRow}>
      <TextInput
        aria-label={label}
        aria-invalid={isWrong}
        placeholder="HH:MM"
        placeholderTextColor={styles.hint.color}
        inputMode="numeric"
        autoComplete="off"
        value={typed ?? value}
        onChangeText={(text) => {
          setTyped(text);
          onChange(readTypedTime(text));
        }}
        onBlur={() => setTyped(null)}
        style={[styles.box, styles.typed, own.input, isWrong && styles.wrong]}
      />
      <Text variant={isTime ? 'strong' : 'small'} tone={isTime ? 'plain' : 'muted'}>
        {isTime ? clockTime(parseTime(value)) : '24-hour'}
      </Text>
    </View>
  );
};

export default TimeField;
