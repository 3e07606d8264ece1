import { targetKey, tidyName } from '@local-bus-timetable/rules';
import { useEffect, useMemo, useState } from 'react';

import useAction from './useAction';
import { timetableState } from '../selectors';
import {
  savedBoardCities,
  savedCityMatcher,
  savedPlaceMatcher,
} from '../utilities/library/savedSuggestions';
import { urgently } from '../utilities/network/priority';
import fetchCities from '../utilities/request/fetchCities';
import fetchPlaces from '../utilities/request/fetchPlaces';

const SAVED_ROWS = 6;
const TYPING_PAUSE_MS = 120;

export const PLACES = {
  findSaved: (library, text) => (text ? savedPlaceMatcher(library).suggest(text, SAVED_ROWS) : []),
  fetch: fetchPlaces,
};

export const CITIES = {
  findSaved: (library, text) =>
    text ? savedCityMatcher(library).suggest(text, SAVED_ROWS) : savedBoardCities(library),
  fetch: fetchCities,
  listsAllAtFirst: true,
};

const readTimetable = ({ get }) => get(timetableState);

/** The server's suggestions join below the saved ones, so that no row moves under a finger. */
const join = (saved, fetched) => [
  ...new Map([...saved, ...fetched].map((each) => [targetKey(each), each])).values(),
];

/** Suggestions for what is typed: the phone's own at once, then the server's. */
const useSuggestions = (typed, source) => {
  const text = tidyName(typed);
  // Read once, since a refresh in the background must not reorder the rows either.
  const [library] = useState(useAction(readTimetable));
  const saved = useMemo(() => source.findSaved(library, text), [source, library, text]);

  const asksServer = Boolean(text || source.listsAllAtFirst);
  const [fetched, setFetched] = useState({});
  useEffect(() => {
    if (!asksServer) return undefined;
    const controller = new AbortController();
    const ask = async () => {
      const { reply } = await urgently(source.fetch(text, controller.signal)).catch(() => ({}));
      if (!controller.signal.aborted) setFetched({ text, suggestions: reply?.suggestions });
    };
    const timer = setTimeout(ask, text ? TYPING_PAUSE_MS : 0);
    return () => {
      clearTimeout(timer);
      controller.abort();
    };
  }, [source, text, asksServer]);

  const isAnswered = fetched.text === text;
  return {
    suggestions: join(saved, (isAnswered && fetched.suggestions) || []),
    isLoading: asksServer && !isAnswered,
    isOffline: isAnswered && !fetched.suggestions,
  };
};

export default useSuggestions;
