// Every write is stored first, and then sent by the one sender.

import { randomUUID } from 'expo-crypto';
import pLimit from 'p-limit';

import { t } from '@/data/translate';
import { OUTBOX_KEY, outboxState } from '@/state/atoms';
import { followWrite } from '@/state/outbox/outcomes';
import { hasRested, withDue, without, withRetry, withWrite } from '@/state/outbox/queue';
import { storeOwn } from '@/state/utilities/storage/ownData';

import { showToast } from './toast';

const inTurn = pLimit(1);

/**
 * Changes the outbox on the disk, and then in memory. The sender goes on even if its notes can't be
 * stored, since sending is then the only way to keep a write safe.
 */
export const changeOutbox = ({ get, set }, change, { mustBeStored = false } = {}) =>
  inTurn(async () => {
    const outbox = change(get(outboxState));
    if (outbox === get(outboxState)) return;
    await storeOwn(OUTBOX_KEY, outbox).catch((error) => {
      if (mustBeStored) throw error;
    });
    set(outboxState, outbox);
  });

/**
 * Stores a write, and tells the rider what became of it. Resolves to { isStored, problem }: with a
 * `problem`, it is not on its way, and the screen keeps its input.
 */
export const queueWrite = async (store, fields) => {
  const write = { id: randomUUID(), createdAt: new Date(Date.now()).toISOString(), ...fields };
  try {
    await changeOutbox(store, (outbox) => withWrite(outbox, write), { mustBeStored: true });
  } catch {
    const problem = t('contributions.noRoom');
    showToast(store, problem);
    return { isStored: false, problem };
  }
  const refusal = await followWrite(store, write);
  return refusal ? { isStored: true, problem: refusal.message } : { isStored: true };
};

/** At a launch or on reconnecting every write is sent, and on a return those that have rested. */
export const hurryWrites = (store, moment) =>
  changeOutbox(store, (outbox) =>
    withDue(outbox, (write) => moment !== 'return' || hasRested(write, Date.now()))
  );

export const retryWrite = (store, id) => changeOutbox(store, (outbox) => withRetry(outbox, id));

export const sendNow = async (store, write) => {
  await retryWrite(store, write.id);
  await followWrite(store, write);
};

export const dropWrite = (store, id) => changeOutbox(store, (outbox) => without(outbox, id));
