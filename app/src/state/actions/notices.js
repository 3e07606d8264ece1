import { announcementSchema } from '@local-bus-timetable/rules';

import {
  alertsState,
  isOnlineState,
  noticesReadAtState,
  noticesState,
  noticesTagState,
} from '../atoms';
import { Unreachable } from '../utilities/network/errors';
import { askPermission, canPush, fetchToken, hasPermission } from '../utilities/push/push';
import fetchAnnouncements from '../utilities/request/fetchAnnouncements';
import postPushToken from '../utilities/request/postPushToken';

/** A pushed notice is on the server's list too, so that list takes the place of all. */
export const refreshNotices = async ({ get, set }) => {
  const { reply, etag } = await fetchAnnouncements(get(noticesTagState));
  if (!reply) return;
  set(noticesState, reply.announcements);
  set(noticesTagState, etag);
};

export const markNoticesRead = ({ get, set }) => {
  const [newest] = get(noticesState);
  if (newest) set(noticesReadAtState, newest.createdAt);
};

/** A push can arrive twice, and after the list that holds it. */
export const receiveNotice = ({ set }, pushed) => {
  const notice = announcementSchema.safeParse(pushed).data;
  if (!notice) return;
  set(noticesState, (notices) =>
    [notice, ...notices.filter(({ id }) => id !== notice.id)].sort(
      (a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt)
    )
  );
};

const register = async ({ get }, isAllowed) => {
  if (!canPush()) return 'unavailable';
  try {
    if (!(await isAllowed())) return 'denied';
    await postPushToken(await fetchToken());
    return 'on';
  } catch (error) {
    // The token that the server already has goes on working.
    if (get(alertsState) === 'on') return 'on';
    return error instanceof Unreachable || !get(isOnlineState) ? 'waiting' : 'unavailable';
  }
};

/** The only thing in the app that asks for a permission. */
export const enableAlerts = async (store) =>
  store.set(alertsState, await register(store, askPermission));

/** Follows a new token, or a change in the phone's settings, without asking anything. */
export const keepAlertsWorking = async (store) => {
  if (store.get(alertsState) !== 'off')
    store.set(alertsState, await register(store, hasPermission));
};
