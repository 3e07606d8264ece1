import { oncePerObject } from '@local-bus-timetable/rules';
import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';

const sheets = [];

/** Turns a function from colours to styles into a hook that follows light and dark. */
const themedStyles = (describe) => {
  const stylesFor = oncePerObject((colors) => StyleSheet.create(describe(colors)));
  sheets.push(stylesFor);
  return function useStyles() {
    return stylesFor(useTheme().colors);
  };
};

/** Makes the styles of screens that have not been opened yet. A browser has to compile them. */
export const prepareStyles = (colors) => sheets.forEach((stylesFor) => stylesFor(colors));

export default themedStyles;
