// On one bar of signal, a quiet check must not share the line with what the rider is waiting for,
// and quiet checks must not crowd each other past their deadline.

/** A small request takes up 1 of this room, so twelve go at once, or one large and five small. */
const QUIET_ROOM = 12;
const LARGE_REQUEST = 7;

let urgent = 0;
let quiet = 0;
let waiting = [];

export const startWaitingRequests = () => {
  waiting = waiting.filter(({ turn, size, start }) => {
    const mustWait = !turn.isUrgent && (urgent > 0 || quiet + size > QUIET_ROOM);
    if (!mustWait) start();
    return mustWait;
  });
};

// The pause lets an urgent download ask for its next page before anything quiet slips in.
const startSoon = () => setTimeout(startWaitingRequests);

export const urgently = (work) => {
  urgent += 1;
  return work.finally(() => {
    urgent -= 1;
    startSoon();
  });
};

const quietly = (work, size) => {
  quiet += size;
  return work.finally(() => {
    quiet -= size;
    startSoon();
  });
};

/** Runs a request at once if `turn.isUrgent`, which can change as it waits, or else in its turn. */
export const inItsTurn = (turn, request, isLarge) => {
  if (turn.isUrgent) return urgently(request());
  const size = isLarge ? LARGE_REQUEST : 1;
  startSoon();
  return new Promise((resolve) => {
    const start = () => resolve(turn.isUrgent ? urgently(request()) : quietly(request(), size));
    waiting.push({ turn, size, start });
  });
};
