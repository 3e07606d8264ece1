import { registerRootComponent } from 'expo';

import './src/configureZod';
import './src/configureBrowser';
import App from './App';

registerRootComponent(App);
