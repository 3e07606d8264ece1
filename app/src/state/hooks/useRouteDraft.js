import { useState } from 'react';
import { useSetRecoilState } from 'recoil';

import { routeDraftsState } from '@/state/atoms';
import { findDraft, withDraft, withoutDraft } from '@/state/utilities/routeDrafts';

import useAction from './useAction';

const readDraft = ({ get }, form) => findDraft(get(routeDraftsState), form);

/** Keeps a half-filled form on the disk. `values` are what it held when it was last open. */
const useRouteDraft = (purpose, about) => {
  const read = useAction(readDraft);
  const [found, setFound] = useState(() => read({ purpose, about }));
  const setDrafts = useSetRecoilState(routeDraftsState);
  const form = found ?? { purpose, about };
  const drop = () => setDrafts((drafts) => withoutDraft(drafts, form));
  return {
    values: found?.values,
    keep: (values) => setDrafts((drafts) => withDraft(drafts, { ...form, values })),
    drop,
    startAgain: () => {
      drop();
      setFound(undefined);
    },
  };
};

export default useRouteDraft;
