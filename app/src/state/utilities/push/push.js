// The only module that touches expo-notifications. Loading that library already starts work in the
// system, so it is loaded by the first call here, which comes after the rider has asked for alerts.

import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { t } from '@/data/translate';
import { DEADLINE_MS } from '@/state/utilities/network/callServer';
import { Unreachable } from '@/state/utilities/network/errors';

const CHANNEL = 'updates';

const SHOWN_QUIETLY = {
  shouldShowBanner: true,
  shouldShowList: true,
  shouldPlaySound: false,
  shouldSetBadge: false,
};

const library = () => require('expo-notifications');

const projectId = () => Constants.expoConfig.extra?.pushProjectId;

const isInExpoGo = () => Constants.executionEnvironment === 'storeClient';

export const canPush = () => Boolean(projectId()) && !(Platform.OS === 'android' && isInExpoGo());

/** Shows the system's question, and resolves to whether the answer was yes. */
export const askPermission = async () => {
  const { AndroidImportance, requestPermissionsAsync, setNotificationChannelAsync } = library();
  // Android 13 shows no question until there is a channel.
  await setNotificationChannelAsync(CHANNEL, {
    name: t('notices.channel'),
    importance: AndroidImportance.DEFAULT,
  });
  return (await requestPermissionsAsync()).granted;
};

export const hasPermission = async () => (await library().getPermissionsAsync()).granted;

// Expo's own call has codes. Firebase's and Apple's failures can be told apart only by their words.
const PASSING_FAILURE =
  /ERR_NOTIFICATIONS_(NETWORK|SERVER)_ERROR|SERVICE_NOT_AVAILABLE|INTERNAL_SERVER_ERROR|TIMEOUT|NSURLError/;

/** Rejects with an Unreachable if a later try may work. Offline, iOS never answers at all. */
export const fetchToken = async () => {
  let timer;
  const deadline = new Promise((resolve, reject) => {
    timer = setTimeout(() => reject(new Unreachable()), DEADLINE_MS);
  });
  try {
    const token = library().getExpoPushTokenAsync({ projectId: projectId() });
    return (await Promise.race([token, deadline])).data;
  } catch (error) {
    throw PASSING_FAILURE.test(`${error.code} ${error.message}`) ? new Unreachable() : error;
  } finally {
    clearTimeout(timer);
  }
};

const noticeOf = ({ request: { content } }) => ({
  ...content.data?.announcement,
  title: content.title,
  body: content.body,
});

/** Passes on each pushed notice, and the tap that started the app. Gives the way to stop. */
export const listen = ({ onArrive, onTap }) => {
  const notifications = library();
  const tapped = (response) => {
    notifications.clearLastNotificationResponse();
    onTap(noticeOf(response.notification));
  };
  notifications.setNotificationHandler({ handleNotification: async () => SHOWN_QUIETLY });
  const subscriptions = [
    notifications.addNotificationReceivedListener((pushed) => onArrive(noticeOf(pushed))),
    notifications.addNotificationResponseReceivedListener(tapped),
  ];
  const launchedBy = notifications.getLastNotificationResponse();
  if (launchedBy) tapped(launchedBy);
  return () => subscriptions.forEach((subscription) => subscription.remove());
};
