export const VERIFY_AT_SCORE = 3;
const HIDE_AT_SCORE = -3;
const HIDE_AT_REPORTS = 3;

/** After a restore, the installs that had hidden the route can't hide it again for this long. */
export const RESTORE_GRACE_DAYS = 7;

/** Votes never take a route back to pending, and never unhide one. */
export const statusAfterVote = (status, score) => {
  if (status === 'hidden' || score <= HIDE_AT_SCORE) return 'hidden';
  return score >= VERIFY_AT_SCORE ? 'verified' : status;
};

/** `reporters` is the number of distinct installs with an open report on the route. */
export const statusAfterReport = (status, reporters) =>
  reporters >= HIDE_AT_REPORTS ? 'hidden' : status;
