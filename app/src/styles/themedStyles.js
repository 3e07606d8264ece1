import { oncePerObject } from '@local-bus-timetable/rules';
import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';

/** Turns a function from colours to styles into a hook that follows light and dark. */
const themedStyles = (describe) => {
  const stylesFor = oncePerObject((colors) => StyleSheet.create(describe(colors)));
  return function useStyles() {
    return stylesFor(useTheme().colors);
  };
};

export default themedStyles;
