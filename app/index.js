import { registerRootComponent } from 'expo';

import './src/configureZod';
import App from './App';
import keepAppOffline from './src/keepAppOffline';

registerRootComponent(App);
keepAppOffline();
