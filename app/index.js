import { registerRootComponent } from 'expo';

import './src/configureBrowser';
import './src/configureZod';
import App from './App';

registerRootComponent(App);
