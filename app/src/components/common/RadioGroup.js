import { StyleSheet, View } from 'react-native';

import Icon from './Icon';
import ListRow from './ListRow';

const styles = StyleSheet.create({ row: { paddingLeft: 0 } });

/**
 * Radio buttons for `labels`, an object from values to words. Paper's own don't tell a browser
 * which of them is checked.
 */
const RadioGroup = ({ label, labels, value, onChange }) => (
  <View role="radiogroup" aria-label={label}>
    {Object.entries(labels).map(([each, title]) => (
      <ListRow
        key={each}
        role="radio"
        aria-checked={each === value}
        title={title}
        left={
          each === value ? (
            <Icon name="radioboxMarked" color="primary" />
          ) : (
            <Icon name="circleOutline" color="onSurfaceVariant" />
          )
        }
        style={styles.row}
        onPress={() => onChange(each)}
      />
    ))}
  </View>
);

export default RadioGroup;
