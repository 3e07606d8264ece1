import { setTimeout as sleep } from 'node:timers/promises';

import {
  addDeliveries,
  claimDeliveries,
  hasDueDeliveries,
  removeDeliveries,
  saveDeliveries,
  TURN_MS,
} from './deliveries.js';
import { removeTokens } from './tokens.js';
import { describeError, logError } from '../log.js';

const IDLE_MS = 2000;
const RECEIPT_AFTER_MS = 15 * 60_000;
const FIRST_RETRY_MS = 5000;
const LONGEST_RETRY_MS = 30 * 60_000;

/** About a day's worth, which is as long as Expo keeps a receipt. */
const MAX_ATTEMPTS = 55;

/** The delivery as it stands after Expo's ticket or receipt, or none. Null when it is over. */
const afterResult = (delivery, result, now) => {
  const { attempts, ticketId } = delivery;
  if (result?.status === 'ok') {
    return ticketId ? null : { ...delivery, ticketId: result.id, dueAt: now + RECEIPT_AFTER_MS };
  }
  const isWorthRetrying = !result || result.details?.error === 'MessageRateExceeded';
  if (!isWorthRetrying || attempts >= MAX_ATTEMPTS) return null;
  const wait = Math.min(FIRST_RETRY_MS * 2 ** (attempts - 1), LONGEST_RETRY_MS);
  return { ...delivery, ticketId: result ? null : ticketId, dueAt: now + wait };
};

/** Does one batch of whatever is due, and says whether there may be more. */
export const sendSome = async ({ db, expo, clock = Date.now, log = logError }) => {
  const settle = async (deliveries, call) => {
    if (deliveries.length === 0) return;
    const results = await call(deliveries).catch((error) => {
      // Not the message, which can quote tokens.
      log(
        `Push will try again: Expo gave ${error.statusCode ?? error.cause?.code ?? 'no answer'}.`
      );
      return [];
    });
    const faults = results.map((result) => result?.details?.error);
    const dead = deliveries.filter((_, index) => faults[index] === 'DeviceNotRegistered');
    const otherFault = faults.find((fault) => fault && fault !== 'DeviceNotRegistered');
    if (otherFault) log(`Push: Expo refused a message with ${otherFault}.`);

    const next = deliveries.map((each, index) => afterResult(each, results[index], clock()));
    const finished = deliveries.filter((_, index) => !next[index]);
    const deadTokens = dead.map(({ token }) => token);
    await removeTokens(db, deadTokens);
    await saveDeliveries(db, next.filter(Boolean));
    await removeDeliveries(db, finished);
  };

  const send = async (deliveries) => {
    const numbers = deliveries.map(({ announcementNumber }) => announcementNumber);
    const rows = await db
      .selectFrom('announcements')
      .selectAll()
      .where('number', 'in', numbers)
      .execute();
    return expo.send(deliveries, (each) =>
      rows.find((row) => row.number === each.announcementNumber)
    );
  };

  if (!(await hasDueDeliveries(db, clock()))) return addDeliveries(db, clock());
  const claimed = await claimDeliveries(db, clock());
  const unsent = claimed.filter(({ ticketId }) => !ticketId);
  const unconfirmed = claimed.filter(({ ticketId }) => ticketId);
  await settle(unsent, send);
  await settle(unconfirmed, expo.readReceipts);
  return true;
};

/** Sends announcements in the background. `stop` waits for the batch that is under way. */
export const startPushSender = (options) => {
  const stopping = new AbortController();
  const { signal } = stopping;

  const run = async () => {
    while (!signal.aborted) {
      const isBusy = await sendSome(options).catch((error) => {
        logError(`Push will try again: ${describeError(error)}`);
        return false;
      });
      await sleep(isBusy ? TURN_MS / 4 : IDLE_MS, null, { signal }).catch(() => {});
    }
  };

  const running = run();
  return {
    stop: () => {
      stopping.abort();
      return running;
    },
  };
};
