import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { RecoilRoot } from 'recoil';

import Navigator from './src/Navigator';
import StorageGate from './src/components/Shell/StorageGate';
import ThemeProvider from './src/components/Shell/ThemeProvider';

const App = () => (
  <SafeAreaProvider initialMetrics={initialWindowMetrics}>
    <ThemeProvider>
      <StorageGate>
        <RecoilRoot>
          <Navigator />
        </RecoilRoot>
      </StorageGate>
    </ThemeProvider>
  </SafeAreaProvider>
);

export default App;
