import Constants from 'expo-constants';
import { openURL } from 'expo-linking';
import { Platform } from 'react-native';

import { t } from '@/data/translate';

const storeUrl = () => Constants.expoConfig.extra?.storeUrls?.[Platform.OS];

/** Opens this app's page in the store. Resolves to what went wrong, if anything. */
const fetchUpdate = async () => {
  if (!storeUrl()) return t('update.storeFailed');
  try {
    await openURL(storeUrl());
  } catch {
    return t('update.storeFailed');
  }
};

export default fetchUpdate;
