import { StatusBar } from 'expo-status-bar';
import { useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';

import Icon from '@/components/common/Icon';
import { darkTheme, lightTheme } from '@/styles/theme';

const settings = { icon: (props) => <Icon {...props} /> };

const ThemeProvider = ({ children }) => (
  <PaperProvider theme={useColorScheme() === 'dark' ? darkTheme : lightTheme} settings={settings}>
    <StatusBar style="auto" />
    {children}
  </PaperProvider>
);

export default ThemeProvider;
