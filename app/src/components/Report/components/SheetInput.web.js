// The sheet's own input throws in a browser when it loses the focus.
export { TextInput as default } from 'react-native';
