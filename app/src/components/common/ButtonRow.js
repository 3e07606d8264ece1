import { StyleSheet } from 'react-native';

import Line from './Line';

const styles = StyleSheet.create({ row: { justifyContent: 'flex-end', paddingHorizontal: 4 } });

/** The actions at the foot of a card. */
const ButtonRow = (props) => <Line style={styles.row} {...props} />;

export default ButtonRow;
