import { receiveNotice } from './notices';
import { refreshRoute } from './routes';
import { showToast } from './toast';
import postAnnouncement from '../utilities/request/postAnnouncement';
import postVerdict from '../utilities/request/postVerdict';

// A moderator's acts skip the outbox: sent hours later, one could undo another moderator's.

const DONE = {
  hide: 'Route hidden',
  restore: 'Route restored',
  resolve: 'Report resolved',
  dismiss: 'Report dismissed',
};

/** Resolves to the error, if there was one. */
const attempt = async (store, work, done) => {
  const error = await work.then(
    () => undefined,
    (error) => error
  );
  showToast(store, error?.message ?? done);
  return error;
};

export const judgeRoute = async (store, id, verdict) => {
  if (await attempt(store, postVerdict('routes', id, verdict), DONE[verdict])) return;
  await refreshRoute(store, id).catch(() => {});
};

export const judgeReport = (store, id, verdict) =>
  attempt(store, postVerdict('reports', id, verdict), DONE[verdict]);

export const announce = (store, id, notice) =>
  attempt(
    store,
    postAnnouncement(id, notice).then(({ reply }) => receiveNotice(store, reply.announcement)),
    'Announcement posted'
  );
