import { StyleSheet } from 'react-native';

import Row from './Row';

const styles = StyleSheet.create({
  row: { justifyContent: 'flex-end', rowGap: 6, paddingHorizontal: 4 },
});

/** The actions at the foot of a card. */
const ButtonRow = (props) => <Row style={styles.row} {...props} />;

export default ButtonRow;
