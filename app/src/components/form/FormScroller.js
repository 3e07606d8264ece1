import { ScrollView, StyleSheet } from 'react-native';

// The room at the foot lets the last button scroll clear of a toast.
const styles = StyleSheet.create({ content: { paddingBottom: 96 } });

const FormScroller = (props) => (
  <ScrollView
    keyboardShouldPersistTaps="handled"
    contentContainerStyle={styles.content}
    {...props}
  />
);

export default FormScroller;
