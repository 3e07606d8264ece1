import { Linking } from 'react-native';

import { t } from '@/data/translate';
import serverAddress from '@/state/utilities/network/serverAddress';

import { showToast } from './toast';

/** Opens one of the server's pages. Expo's own openURL would leave the web app, and what was typed. */
export const openServerPage = (store, path) =>
  Linking.openURL(serverAddress().replace(/\/$/, '') + path).catch(() =>
    showToast(store, t('about.pageFailed'))
  );
