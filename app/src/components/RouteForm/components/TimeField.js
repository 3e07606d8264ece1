import { hasTime, parseTime, readTypedTime } from '@local-bus-timetable/rules';
import { useState } from 'react';
import { StyleSheet, TextInput, useWindowDimensions, View } from 'react-native';

import Row from '@/components/common/Row';
import Text from '@/components/common/Text';
import useFieldStyles from '@/components/form/useFieldStyles';
import { clockTime } from '@/data/timeWords';
import { t } from '@/data/translate';

import ClockButton from './ClockButton';
import timeKeyboard from './timeKeyboard';

const WIDTH = 136;

const own = StyleSheet.create({ input: { maxWidth: '100%' } });

const read = (text) => readTypedTime(text) ?? text;

/** `value` is "HH:MM", or text that could not be read. Beside it is what it was taken to mean. */
const TimeField = ({ label, value, startAt, isWrong, onChange }) => {
  const styles = useFieldStyles();
  const width = WIDTH * useWindowDimensions().fontScale;
  const [typed, setTyped] = useState(null);
  const isTime = hasTime({ time: value });
  return (
    <View style={styles.field}>
      <Text aria-hidden variant="small" tone="muted">
        {t('form.time')}
      </Text>
      <Row>
        <TextInput
          aria-label={label}
          aria-invalid={isWrong}
          placeholder={t('form.timePattern')}
          placeholderTextColor={styles.hint.color}
          keyboardType={timeKeyboard}
          autoComplete="off"
          autoCorrect={false}
          value={typed !== null && read(typed) === value ? typed : value}
          onChangeText={(text) => {
            setTyped(text);
            onChange(read(text));
          }}
          onBlur={() => setTyped(null)}
          style={[styles.box, styles.typed, own.input, { width }, isWrong && styles.wrong]}
        />
        <ClockButton label={label} startAt={isTime ? value : startAt} onPick={onChange} />
        <Text variant={isTime ? 'strong' : 'small'} tone={isTime ? 'plain' : 'muted'}>
          {isTime ? clockTime(parseTime(value)) : t('form.timeHint')}
        </Text>
      </Row>
    </View>
  );
};

export default TimeField;
