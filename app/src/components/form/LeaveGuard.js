import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useSetRecoilState } from 'recoil';

import { unsavedFormsState } from '@/state/atoms';

import DiscardDialog from './DiscardDialog';
import warnBeforeUnload from './warnBeforeUnload';

/** While a form holds unsaved input, asks before its screen is left. */
const LeaveGuard = ({ title, isUnsaved, onDiscard }) => {
  const navigation = useNavigation();
  const [wayOut, setWayOut] = useState(null);
  usePreventRemove(isUnsaved, ({ data }) => setWayOut(data.action));

  const setUnsavedForms = useSetRecoilState(unsavedFormsState);
  useEffect(() => {
    if (!isUnsaved) return undefined;
    const releasePage = warnBeforeUnload();
    setUnsavedForms((forms) => forms + 1);
    return () => {
      releasePage();
      setUnsavedForms((forms) => forms - 1);
    };
  }, [isUnsaved, setUnsavedForms]);

  return (
    wayOut && (
      <DiscardDialog
        title={title}
        onConfirm={() => {
          onDiscard?.();
          navigation.dispatch(wayOut);
        }}
        onDismiss={() => setWayOut(null)}
      />
    )
  );
};

export default LeaveGuard;
