// The outbox is a list of writes, oldest first. Each function here gives a new list.

import { problemCodeOf } from '@local-bus-timetable/rules';
import * as z from 'zod';

import { subjectSchema } from '@/state/utilities/ownRecords';

export const MAX_ATTEMPTS = 5;
const PAUSE_MINUTES = [1, 5, 30];

const BUSY_PAUSE_MS = 5 * 60_000;
const REST_MS = 60 * 60_000;

/** The server's error. Release 1.0 stored only its message. */
const refusalSchema = z.union([
  z.looseObject({ message: z.string() }),
  z.string().transform((message) => ({ message, problem: problemCodeOf(message) })),
]);

const writeOf = (kind, fields) =>
  z.looseObject({
    id: z.string(),
    kind: z.literal(kind),
    routeId: z.string().nullable(),
    subject: subjectSchema,
    /** The route's revision as its author or voter saw it. */
    revision: z.int().optional(),
    createdAt: z.string(),
    attempts: z.int(),
    /** Null while it waits for the next launch. */
    dueAt: z.number().nullable(),
    failedAt: z.number().optional(),
    /** From then on it may have landed, even if no reply came. */
    wasSent: z.boolean().optional(),
    refusal: refusalSchema.optional(),
    ...fields,
  });

// A waiting write is read back by its shape alone. Whether it is allowed is for the server to say,
// in a refusal that keeps the input, since the form's rules may have changed since it was written.
const placeShape = z.looseObject({ name: z.string(), city: z.string(), state: z.string() });
const stopShape = z.looseObject({ place: placeShape, time: z.string(), dayOffset: z.number() });
const routeShape = z.looseObject({ stops: z.array(stopShape).min(1) });

export const writeSchema = z.union([
  writeOf('route', { action: z.enum(['add', 'edit']), payload: routeShape }),
  writeOf('route', { action: z.literal('delete') }),
  writeOf('vote', { payload: z.looseObject({ value: z.number() }) }),
  writeOf('report', { payload: z.looseObject({}) }),
]);

export const hasFailed = ({ refusal, attempts }) => !refusal && attempts >= MAX_ATTEMPTS;

/** It goes no further until its author retries it or gives it up. */
export const isStuck = (write) => Boolean(write.refusal) || hasFailed(write);

/** A limit passes and a block can be lifted. What is wrong with the write or its route stays so. */
export const canSendAgain = ({ refusal }) =>
  !refusal?.problem || /^(dailyLimit\.|request\.blocked)/.test(refusal.problem);

const isOnSameRoute = (a, b) => a.routeId !== null && a.routeId === b.routeId;

const renewed = ({ refusal, ...write }) => ({ ...write, attempts: 0, dueAt: 0 });

const changing = (outbox, id, change) =>
  outbox.map((write) => (write.id === id ? { ...write, ...change(write) } : write));

/** A route's add, edit or delete, of which there are at most two: an add, and what follows it. */
export const routeWrites = (outbox, routeId) =>
  outbox.filter((write) => write.kind === 'route' && write.routeId === routeId);

/** What to queue for a change to a route whose add has not been confirmed. */
const followingAdd = (add, write) => {
  if (write.action === 'delete') {
    if (!add.wasSent) return [];
    return add.refusal ? [write] : [add, write];
  }
  // The server ignores a repeated add, so one that may have landed needs an edit behind it.
  const payload = { ...add.payload, ...write.payload };
  const corrected = { ...add, payload, subject: write.subject };
  return add.wasSent ? [corrected, { ...write, action: 'edit' }] : [corrected];
};

/** An edit or a vote says all there is to say, so it takes the place of the one before. */
export const withWrite = (outbox, write) => {
  const isReplaced = (other) =>
    write.kind === 'report'
      ? other.id === write.id
      : other.kind === write.kind && isOnSameRoute(other, write);
  const add = outbox.find((other) => isReplaced(other) && other.action === 'add');
  // Whatever is stuck ahead of the new write gets another chance, or it would be stuck too.
  const others = outbox
    .filter((other) => !isReplaced(other))
    .map((other) => (isOnSameRoute(other, write) && !other.refusal ? renewed(other) : other));
  return [...others, ...(add ? followingAdd(add, write) : [write]).map(renewed)];
};

/** Both tabs' writes. One that was just sent may so go again, which the server takes as a repeat. */
export const withWritesOf = (outbox, other) => [
  ...outbox,
  ...other.filter((write) => !outbox.some(({ id }) => id === write.id)),
];

export const without = (outbox, id) => outbox.filter((write) => write.id !== id);

export const withRetry = (outbox, id) =>
  outbox.map((write) => (write.id === id ? renewed(write) : write));

/** Those that `isHurried` go next, and keep their count of attempts. */
export const withDue = (outbox, isHurried) => {
  const changes = (write) => write.dueAt !== 0 && isHurried(write);
  return outbox.some(changes)
    ? outbox.map((write) => (changes(write) ? { ...write, dueAt: 0 } : write))
    : outbox;
};

/** An app can stay open for days, so a return to it after an hour stands in for a launch. */
export const hasRested = ({ failedAt = 0 }, now) => now - failedAt >= REST_MS;

export const withSent = (outbox, id) => changing(outbox, id, () => ({ wasSent: true }));

/** The server is well, and will take it later, so this uses up no attempt. */
export const withPause = (outbox, id, now) =>
  changing(outbox, id, () => ({ failedAt: now, dueAt: now + BUSY_PAUSE_MS }));

export const withFailure = (outbox, id, now) =>
  changing(outbox, id, ({ attempts }) => ({
    attempts: attempts + 1,
    failedAt: now,
    dueAt: attempts < PAUSE_MINUTES.length ? now + PAUSE_MINUTES[attempts] * 60_000 : null,
  }));

/** Nobody needs to hear that a route was refused once its author has deleted it. */
export const withRefusal = (outbox, { id, kind, routeId }, refusal) => {
  const last = routeWrites(outbox, routeId).at(-1);
  return kind === 'route' && last?.action === 'delete' && last.id !== id
    ? without(outbox, id)
    : changing(outbox, id, () => ({ refusal }));
};

const isUntried = ({ refusal, attempts, dueAt }) => !refusal && attempts === 0 && dueAt === 0;

/** The write that is due soonest among those that are first in line for their route. */
export const nextWrite = (outbox) => {
  // Only an add has to land first. A report must reach a moderator even if a vote never does.
  const holdsUp = (earlier, write) =>
    isOnSameRoute(earlier, write) && (earlier.action === 'add' || isUntried(earlier));
  return outbox
    .filter((write, index) => !outbox.slice(0, index).some((earlier) => holdsUp(earlier, write)))
    .filter((write) => !isStuck(write) && write.dueAt !== null)
    .reduce((soonest, write) => (soonest?.dueAt <= write.dueAt ? soonest : write), undefined);
};
