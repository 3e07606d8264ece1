// The only module that touches expo-notifications. Loading that library already starts work in the
// system, so it is loaded by the first call here, which comes after the rider has asked for alerts.

import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { Unreachable } from '../network/errors';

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
    name: 'Update alerts',
    importance: AndroidImportance.DEFAULT,
  });
  return (await requestPermissionsAsync()).granted;
};

export const hasPermission = async () => (await library().getPermissionsAsync()).granted;

export const fetchToken = async () => {
  try {
    return (await library().getExpoPushTokenAsync({ projectId: projectId() })).data;
  } catch (error) {
    throw error.code === 'ERR_NOTIFICATIONS_NETWORK_ERROR' ? new Unreachable() : error;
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
