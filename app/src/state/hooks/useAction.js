import { useCallback } from 'react';
import { useRecoilCallback } from 'recoil';

/**
 * Binds an action, a function of `({ get, set }, ...args)`, to the app's state. Unlike a Recoil
 * snapshot, `get` is still current after an `await`.
 */
const useAction = (action) => {
  const get = useRecoilCallback(
    ({ snapshot }) =>
      (state) =>
        snapshot.getLoadable(state).getValue(),
    []
  );
  const set = useRecoilCallback((recoil) => recoil.set, []);
  return useCallback((...args) => action({ get, set }, ...args), [action, get, set]);
};

export default useAction;
