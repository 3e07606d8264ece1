import { StatusBar } from 'expo-status-bar';
import { useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';

import { darkTheme, lightTheme } from '../../styles/theme';
import Icon from '../common/Icon';

const settings = { icon: (props) => <Icon {...props} /> };

const ThemeProvider = ({ children }) => (
  <PaperProvider theme={useColorScheme() === 'dark' ? darkTheme : lightTheme} settings={settings}>
    <StatusBar style="auto" />
    {children}
  </PaperProvider>
);

export default ThemeProvider;
