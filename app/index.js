import { registerRootComponent } from 'expo';

import './src/configureZod';
import App from './App';

registerRootComponent(App);
