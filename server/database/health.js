import { sql } from 'kysely';
import { setTimeout as sleep } from 'node:timers/promises';

import { lastChangeNumber } from './write.js';
import { describeError } from '../log.js';

/** Anyone may ask for a check, and each trial write costs a flush of the disk. */
const TRIAL_WRITE_EVERY_MS = 5000;

/** A trial write that is queued behind a long one tells nothing yet. If the last worked, it stands. */
const PATIENCE_MS = 50;

/** A trial write is small, and can fit where a rider's did not. */
const COUNTS_AS_FULL_MS = 60_000;

export const DAMAGE_CODES = /^(SQLITE_(CORRUPT|NOTADB)|XX00[12])/;
/** Another write held the lock for too long, which shows that writing works. */
const LOCKED_CODES = /^(SQLITE_BUSY|55P03)/;
const FULL_CODES = /^(SQLITE_FULL|53100)/;

/** Adds one and takes it off again, since SQLite would skip a write that changes nothing. */
const tryWriting = (db) =>
  db.transaction().execute(async (transaction) => {
    for (const step of [1, -1]) {
      const changeNumber = sql`"changeNumber" + ${step}`;
      await transaction.updateTable('lastChange').set({ changeNumber }).execute();
    }
  });

/** Whether the database can be read and written. Each new cause of "no" is logged once. */
export const watchHealth = (db, log) => {
  let failure = { until: 0 };
  let nextWriteAt = 0;
  let trial;
  let trialError;
  let loggedCause;

  const runTrial = async () => {
    trialError = await tryWriting(db).catch((error) => !LOCKED_CODES.test(error.code) && error);
    nextWriteAt = trialError ? 0 : performance.now() + TRIAL_WRITE_EVERY_MS;
    trial = undefined;
  };

  const check = async () => {
    if (performance.now() < failure.until) throw failure.error;
    await lastChangeNumber(db);
    if (performance.now() < nextWriteAt) return;
    trial ??= nextWriteAt > 0 ? Promise.race([runTrial(), sleep(PATIENCE_MS)]) : runTrial();
    await trial;
    if (trialError) throw trialError;
  };

  return {
    /** Takes any error that work on the database met. Damage stands until a restart. */
    noteError: (error) => {
      if (DAMAGE_CODES.test(error.code)) failure = { error, until: Infinity };
      else if (FULL_CODES.test(error.code) && failure.until !== Infinity) {
        failure = { error, until: performance.now() + COUNTS_AS_FULL_MS };
      }
    },

    isWell: async () => {
      const cause = await check().catch(describeError);
      if (cause && cause !== loggedCause) log(`The database is not working: ${cause}.`);
      loggedCause = cause;
      return !cause;
    },
  };
};
