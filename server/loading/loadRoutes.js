import { checkRoute } from './checkRoute.js';
import {
  addToSource,
  dropFromSource,
  findDropped,
  planRewrites,
  rewriteRoutes,
} from './sources.js';
import { chunksOf } from '../database/chunks.js';
import { write } from '../database/write.js';
import { settleSpellings } from '../names/spellings.js';
import { addRoutes, planRoutes } from '../timetable/addRoutes.js';

/** Each batch is one short write, so that a running server's writes get their turn. */
const BATCH_STOPS = 4000;
const BATCH_REMOVALS = 25;

/** A sheet's row is told its column, in place of the route's field. */
const problemOf = ({ message, field }, { columnAt }) =>
  columnAt ? message.replace(/^[^:]*/, columnAt(field.split('.'))) : message;

/** Gives each entry its `result` or its `refusal`, and adds what it meets to `ids` and `places`. */
const loadBatch = async (change, batch, { source, dryRun, ids, places }) => {
  const entries = batch.filter(({ body }) => body && !ids.has(body.id));
  const bodies = entries.map(({ body }) => body);
  const { outcomes, placesById = [] } = dryRun
    ? await planRoutes(change.db, bodies)
    : { outcomes: await addRoutes(change, bodies) };
  const known = new Map();
  entries.forEach((entry, index) => {
    const { isKnown, refusal } = outcomes[index];
    Object.assign(entry, { refusal, result: isKnown ? 'known' : 'added' });
    if (isKnown && !ids.has(entry.body.id)) known.set(entry.body.id, entry);
    if (!refusal) ids.add(entry.body.id);
  });

  const plan = await planRewrites(
    change.db,
    [...known.values()].map(({ body }) => body),
    source
  );
  for (const { route, refusal } of plan.rewrites) {
    Object.assign(known.get(route.id), { refusal, result: route.deletedAt ? 'added' : 'changed' });
  }
  for (const [id, place] of [...placesById, ...plan.placesById]) places.set(id, place);
  if (dryRun) return;
  await rewriteRoutes(change, plan);
  if (source) await addToSource(change, source, bodies);
};

async function* inBatches(entries) {
  let batch = [];
  let stops = 0;
  for await (const { where, input, problem, columnAt } of entries) {
    const { body, refusal } = problem ? {} : checkRoute(input);
    batch.push({ where, problem, columnAt, body, refusal, result: 'known' });
    stops += body?.stops.length ?? 1;
    if (stops < BATCH_STOPS) continue;
    yield batch;
    [batch, stops] = [[], 0];
  }
  yield batch;
}

/** Starts on each batch while the one before it is being written. */
async function* readAhead(batches) {
  for (let next = batches.next(); ;) {
    const { done, value } = await next;
    if (done) return;
    next = batches.next();
    // Its failure is thrown when its turn comes.
    next.catch(() => {});
    yield value;
  }
}

/**
 * Loads what `readLines` or `readSheet` gives, and counts each entry in `totals`. `onBatch` gets
 * the refused ones, as { where, problem }. A dry run only reads, and returns the places met.
 */
export const loadRoutes = async (db, entries, { source, dryRun, totals, onBatch }) => {
  const store = { db, clock: Date.now };
  const ids = new Set();
  const places = new Map();
  for await (const batch of readAhead(inBatches(entries))) {
    const work = (change) => loadBatch(change, batch, { source, dryRun, ids, places });
    await (dryRun ? work({ db }) : write(store, work));

    const refused = [];
    for (const entry of batch) {
      const problem = entry.refusal ? problemOf(entry.refusal, entry) : entry.problem;
      if (problem) refused.push({ where: entry.where, problem });
      totals[problem ? 'refused' : entry.result] += 1;
    }
    onBatch(refused);
  }

  // A refused row may be a trip that is still meant to be listed.
  if (source && totals.refused === 0 && ids.size > 0) {
    for (const dropped of chunksOf(await findDropped(db, source, ids), BATCH_REMOVALS)) {
      if (!dryRun) await write(store, (change) => dropFromSource(change, source, dropped));
      totals.removed += dropped.filter(({ isShared }) => !isShared).length;
    }
  }
  if (!dryRun) await write(store, settleSpellings);
  return [...places.values()];
};
