import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useTheme } from 'react-native-paper';

import CityDepartures from './components/CityDepartures/CityDepartures';
import Home from './components/Home/Home';
import PickCity from './components/Picker/PickCity';
import PickPlace from './components/Picker/PickPlace';
import Results from './components/Results/Results';
import RouteDetail from './components/RouteDetail/RouteDetail';
import ErrorBoundary from './components/Shell/ErrorBoundary';
import Toast from './components/Shell/Toast';
import UpdateGate from './components/Update/UpdateGate';
import { t } from './data/translate';
import { linking } from './links';
import BackgroundWork from './state/BackgroundWork';
import useLanguage from './state/hooks/useLanguage';

const Stack = createNativeStackNavigator();

const screenOptions = { headerShown: false, animation: 'fade', animationDuration: 150 };
const documentTitle = { formatter: () => t('about.appName') };
const gated = ({ children }) => <UpdateGate>{children}</UpdateGate>;

// Most launches only look up a bus, so these screens are loaded when they are first opened.
const LATER_SCREENS = {
  RouteForm: () => require('./components/RouteForm/RouteForm').default,
  Contributions: () => require('./components/Contributions/Contributions').default,
  Notices: () => require('./components/Notices/Notices').default,
  ModeratorQueue: () => require('./components/Moderation/ModeratorQueue').default,
  Announce: () => require('./components/Moderation/Announce').default,
  Names: () => require('./components/Names/Names').default,
  Blocks: () => require('./components/Moderation/Blocks').default,
  About: () => require('./components/About/About').default,
};

const Navigator = () => {
  const { dark, colors } = useTheme();
  const language = useLanguage();
  // The key redraws each screen whole in a new language, so no component has to watch for one.
  const guarded = ({ navigation, children }) => (
    <ErrorBoundary key={language} navigation={navigation}>
      {children}
    </ErrorBoundary>
  );
  const theme = {
    ...DefaultTheme,
    dark,
    colors: { ...DefaultTheme.colors, background: colors.background },
  };
  return (
    <NavigationContainer linking={linking} theme={theme} documentTitle={documentTitle}>
      <Stack.Navigator screenOptions={screenOptions} layout={gated} screenLayout={guarded}>
        <Stack.Screen name="Home" component={Home} />
        <Stack.Screen name="PickPlace" component={PickPlace} />
        <Stack.Screen name="PickCity" component={PickCity} />
        <Stack.Screen name="Results" component={Results} />
        <Stack.Screen name="CityDepartures" component={CityDepartures} />
        <Stack.Screen name="RouteDetail" component={RouteDetail} />
        {Object.entries(LATER_SCREENS).map(([name, load]) => (
          <Stack.Screen key={name} name={name} getComponent={load} />
        ))}
      </Stack.Navigator>
      <BackgroundWork />
      <Toast />
    </NavigationContainer>
  );
};

export default Navigator;
