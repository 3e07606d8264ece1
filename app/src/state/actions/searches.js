import { searchKey } from '@local-bus-timetable/rules';

import { downloadBoard } from './boards';
import { readAfterCorrections } from './corrections';
import { settleRecent } from './recents';
import { libraryState, refreshesState } from '../atoms';
import readAnswer from '../utilities/library/readAnswer';
import { renewAnswer, saveWholeAnswer } from '../utilities/library/saveAnswers';
import { Unreachable } from '../utilities/network/errors';
import { urgently } from '../utilities/network/priority';
import fetchSearch from '../utilities/request/fetchSearch';

const downloadSearch = async ({ get, set }, search, { signal, current }) => {
  const { saved, savedIsWhole } = readAnswer(get(libraryState), search);
  const etag = savedIsWhole ? saved.etag : undefined;
  const result = await current(fetchSearch(search, { etag, signal }));
  set(libraryState, (library) =>
    result.isUnchanged
      ? renewAnswer(library, search, saved, Date.now())
      : saveWholeAnswer(library, search, result.reply, result.etag, Date.now())
  );
};

/**
 * Fetches a search or a board into the library. A failure changes nothing that is saved.
 * A rider's request takes over from a quiet one for the same search.
 */
export const refreshSearch = async (store, search, { isQuiet = false } = {}) => {
  const key = searchKey(search);
  const running = store.get(refreshesState)[key];
  if (running?.controller && (isQuiet || !running.isQuiet)) return {};
  running?.controller?.abort();

  const controller = new AbortController();
  const setStatus = (status) =>
    store.set(refreshesState, ({ [key]: old, ...others }) =>
      status ? { ...others, [key]: status } : others
    );
  setStatus({ controller, isQuiet });

  const download = search.to ? downloadSearch : downloadBoard;
  const work = readAfterCorrections(store, (current) =>
    download(store, search, { signal: controller.signal, isQuiet, current })
  );
  try {
    await (isQuiet ? work : urgently(work));
    settleRecent(store, search);
    if (!controller.signal.aborted) setStatus(undefined);
    return {};
  } catch (error) {
    if (controller.signal.aborted) return {};
    setStatus({ error });
    return { isUnreachable: error instanceof Unreachable };
  }
};
