import { StyleSheet } from 'react-native';

import Icon from '../../common/Icon';
import ListRow from '../../common/ListRow';

const styles = StyleSheet.create({ row: { paddingHorizontal: 0, paddingVertical: 0 } });

/** The whole row is the switch, since the platform's own is too small for a thumb. */
const MidnightSwitch = ({ number, isOn, onChange }) => (
  <ListRow
    role="switch"
    aria-checked={isOn}
    label={`After midnight, at stop ${number}`}
    title="After midnight"
    right={
      isOn ? (
        <Icon name="toggleSwitch" size={44} color="primary" />
      ) : (
        <Icon name="toggleSwitchOffOutline" size={44} color="onSurfaceVariant" />
      )
    }
    style={styles.row}
    onPress={() => onChange(!isOn)}
  />
);

export default MidnightSwitch;
