import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useSetRecoilState } from 'recoil';

import { routeDraftsState } from '@/state/atoms';
import { findDraft, withDraft, withoutDraft } from '@/state/utilities/routeDrafts';

import useAction from './useAction';

const readDraft = ({ get }, link) => findDraft(get(routeDraftsState), link);

/** Keeps a half-filled form on the disk. `values` are what it held when it was last open. */
const useRouteDraft = (link) => {
  const read = useAction(readDraft);
  const blank = () => ({ ...link, id: randomUUID() });
  const [draft, setDraft] = useState(() => read(link) ?? blank());
  const setDrafts = useSetRecoilState(routeDraftsState);
  const store = (fields) => setDrafts((drafts) => withDraft(drafts, { ...draft, ...fields }));
  const drop = () => setDrafts((drafts) => withoutDraft(drafts, draft));
  const startAgain = () => {
    drop();
    setDraft(blank());
  };
  return {
    ...draft,
    keep: (values) => store({ values }),
    /** As a draft of its own, which only My Contributions opens. */
    setAside: (values) => store({ id: randomUUID(), about: '', values }),
    drop,
    startAgain: link.id ? undefined : startAgain,
  };
};

export default useRouteDraft;
