const SLICE_MS = 6;

/** Runs a generator's steps without stalling the keyboard. Returns a function that stops it. */
const inSlices = (steps, onDone) => {
  let timer;
  const slice = () => {
    const end = globalThis.performance.now() + SLICE_MS;
    while (globalThis.performance.now() < end) if (steps.next().done) return onDone();
    timer = setTimeout(slice);
  };
  slice();
  return () => clearTimeout(timer);
};

export default inSlices;
