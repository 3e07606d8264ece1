import { alertsState, isOnlineState } from '@/state/atoms';
import { Unreachable } from '@/state/utilities/network/errors';
import { askPermission, canPush, fetchToken, hasPermission } from '@/state/utilities/push/push';
import postPushToken from '@/state/utilities/request/postPushToken';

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
