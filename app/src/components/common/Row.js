import { StyleSheet, View } from 'react-native';

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6, rowGap: 2 },
  spread: { justifyContent: 'space-between' },
});

/** Things side by side, which wrap when the text is large or the screen narrow. */
const Row = ({ spread, style, ...props }) => (
  <View style={[styles.row, spread && styles.spread, style]} {...props} />
);

export default Row;
