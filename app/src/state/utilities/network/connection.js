import NetInfo from '@react-native-community/netinfo';

// Left alone, NetInfo would test the connection against a third party's host.
NetInfo.configure({ reachabilityShouldRun: () => false });

let setOnline = () => {};

/** An answer from the server outweighs what the system says about the network. */
export const noteServerAnswered = () => setOnline(true);

/** The effect of the atom that says whether the phone has a connection. */
export const followsConnection = ({ setSelf }) => {
  setOnline = setSelf;
  return NetInfo.addEventListener(({ isConnected }) => setSelf(isConnected !== false));
};
