import Constants from 'expo-constants';
import { openURL } from 'expo-linking';
import { Platform } from 'react-native';

import { t } from '@/data/translate';

const storeUrl = () => Constants.expoConfig.extra?.storeUrls?.[Platform.OS];

/** Opens this app's page in the store. Rejects if this build names none, or it won't open. */
export const fetchUpdate = async () => {
  if (!storeUrl()) throw new Error('This build has no store page.');
  await openURL(storeUrl());
};

export const failureText = () => t('update.storeFailed');
