import { StyleSheet } from 'react-native';
import { Switch } from 'react-native-paper';

import Text from './Text';
import Touchable from './Touchable';

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: 12 },
});

/** A switch alone is too small for a thumb, so a tap anywhere on its row turns it. */
const SwitchRow = ({ title, label = title, isOn, onChange }) => (
  <Touchable
    role="none"
    accessible={false}
    tabIndex={-1}
    style={styles.row}
    onPress={() => onChange(!isOn)}>
    <Text aria-hidden>{title}</Text>
    <Switch accessible aria-label={label} value={isOn} onValueChange={onChange} />
  </Touchable>
);

export default SwitchRow;
