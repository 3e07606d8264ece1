import { StyleSheet } from 'react-native';

import { View } from './primitives';

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6, rowGap: 2 },
  spread: { justifyContent: 'space-between' },
});

/** Things side by side, which wrap when the text is large or the screen narrow. */
const Line = ({ spread, style, ...props }) => (
  <View style={[styles.line, spread && styles.spread, style]} {...props} />
);

export default Line;
