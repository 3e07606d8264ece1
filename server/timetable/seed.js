import { routeBodySchema, statusAfterVote } from '@local-bus-timetable/rules';
import { randomUUID } from 'node:crypto';

import { addRoutes } from './addRoutes.js';
import { writeRoutes } from '../names/spellings.js';
import { refusalOfIssues } from '../refusal.js';

const draftOf = ({ body, upVotes = 0, downVotes = 0, status }, time) => {
  const { data, error } = routeBodySchema.safeParse(body);
  if (error) throw refusalOfIssues(error);
  const byVotes = statusAfterVote('pending', upVotes - downVotes);
  const draft = { id: randomUUID(), ...data, upVotes, downVotes, status: status ?? byVotes };
  if (draft.status !== 'hidden') return draft;
  return { ...draft, hiddenBy: byVotes === 'hidden' ? 'votes' : 'moderator', hiddenAt: time };
};

/** Stores samples, [{ body, upVotes?, downVotes?, status? }], as if riders had voted on them. */
export const seedRoutes = (store, samples) =>
  writeRoutes(store, async (change) => {
    const drafts = samples.map((sample) => draftOf(sample, change.time));
    const refused = (await addRoutes(change, drafts)).find(({ refusal }) => refusal);
    if (refused) throw refused.refusal;
    return drafts.map(({ id }) => id);
  });
