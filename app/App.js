import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { RecoilRoot } from 'recoil';

import Navigator from './src/Navigator';
import StorageGate from './src/components/Shell/StorageGate';
import ThemeProvider from './src/components/Shell/ThemeProvider';

const App = () => (
  <GestureHandlerRootView>
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <ThemeProvider>
        <StorageGate>
          <RecoilRoot>
            <Navigator />
          </RecoilRoot>
        </StorageGate>
      </ThemeProvider>
    </SafeAreaProvider>
  </GestureHandlerRootView>
);

export default App;
