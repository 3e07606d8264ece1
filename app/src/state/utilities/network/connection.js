import NetInfo from '@react-native-community/netinfo';

// Left alone, NetInfo would test the connection against a third party's host.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Longer than a request's deadline, so at least one has gone unanswered. */
const SILENCE_MS = 30_000;

const silenceListeners = new Set();

let unansweredSince;
let setOnline = () => {};
let networkChanges = 0;

/**
 * Call as a request starts, and call the result when the server answers. An answer outweighs what
 * the system said about the network before the request, but not what it has said since.
 */
export const expectAnswer = () => {
  const changesAtStart = networkChanges;
  unansweredSince ??= Date.now();
  return () => {
    if (networkChanges !== changesAtStart) return;
    const wasSilent = Date.now() - unansweredSince > SILENCE_MS;
    unansweredSince = undefined;
    setOnline(true);
    if (wasSilent) silenceListeners.forEach((listener) => listener());
  };
};

/** A weak signal comes and goes with no word from the system, so only an answer shows its return. */
export const onAnswerAfterSilence = (listener) => {
  silenceListeners.add(listener);
  return () => silenceListeners.delete(listener);
};

/** The effect of the atom that says whether the phone has a connection. */
export const followsConnection = ({ setSelf }) => {
  setOnline = setSelf;
  return NetInfo.addEventListener(({ isConnected }) => {
    networkChanges += 1;
    unansweredSince = undefined;
    setSelf(isConnected !== false);
  });
};
