import NetInfo from '@react-native-community/netinfo';

// Left alone, NetInfo would test the connection against a third party's host.
NetInfo.configure({ reachabilityShouldRun: () => false });

let setOnline = () => {};
let networkChanges = 0;

/**
 * Call as a request starts, and call the result when the server answers. An answer outweighs what
 * the system said about the network before the request, but not what it has said since.
 */
export const expectAnswer = () => {
  const changesAtStart = networkChanges;
  return () => networkChanges === changesAtStart && setOnline(true);
};

/** The effect of the atom that says whether the phone has a connection. */
export const followsConnection = ({ setSelf }) => {
  setOnline = setSelf;
  return NetInfo.addEventListener(({ isConnected }) => {
    networkChanges += 1;
    setSelf(isConnected !== false);
  });
};
