import {
  createMatcher,
  distinctBy,
  normalizeName,
  targetKey,
  tidyName,
} from '@local-bus-timetable/rules';
import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import { useRecoilValue } from 'recoil';

import { placeIndexState } from '@/state/atoms';
import { timetableState } from '@/state/selectors';
import { savedCities } from '@/state/timetable/savedSuggestions';
import inSlices from '@/state/utilities/inSlices';
import { urgently } from '@/state/utilities/network/priority';
import fetchCities from '@/state/utilities/request/fetchCities';
import fetchPlaces from '@/state/utilities/request/fetchPlaces';

import useAction from './useAction';

const SAVED_ROWS = 5;
const TYPING_PAUSE_MS = 120;
const RETRY_MS = 4000;

/** Sooner than this after a key, no finger can have read the list and reached a row. */
const REACTION_MS = 350;

export const PLACES = {
  findSaved: ({ index }, text) => (text ? index.suggest(text, SAVED_ROWS) : []),
  fetch: fetchPlaces,
};

export const CITIES = {
  findSaved: ({ index, timetable }, text) =>
    text ? index.suggestCities(text, SAVED_ROWS, savedCities(timetable)) : savedCities(timetable),
  fetch: fetchCities,
  listsAllAtFirst: true,
};

const readTimetable = ({ get }) => get(timetableState);

/** Later suggestions join below, so that no row moves under a finger. */
const join = (shown, later = []) => distinctBy([...shown, ...later], targetKey);

/** The very name that was typed moves up, past those rows that the matcher ranks below it. */
const exactFirst = (suggestions, text) => {
  const isExact = ({ name }) => normalizeName(name) === normalizeName(text);
  if (!suggestions.some(isExact)) return suggestions;
  const ranked = createMatcher(suggestions).suggest(text, suggestions.length);
  const firstInexact = ranked.findIndex((each) => !isExact(each));
  return join(firstInexact < 0 ? ranked : ranked.slice(0, firstInexact), suggestions);
};

/** The phone's own suggestions. Those that were not yet indexed as the text was typed are `late`. */
const useSavedSuggestions = (text, source) => {
  // Read once, since a check in the background must not reorder the rows either.
  const [timetable] = useState(useAction(readTimetable));
  const index = useRecoilValue(placeIndexState);
  const known = useMemo(() => ({ index, timetable }), [index, timetable]);
  const saved = useMemo(() => source.findSaved(known, text), [source, known, text]);
  const [late, setLate] = useState({});
  const findLate = useEffectEvent(
    () => text && setLate({ text, all: source.findSaved(known, text) })
  );
  useEffect(() => inSlices(known.index.update(known.timetable), () => findLate()), [known]);
  return { saved, late: late.text === text ? late.all : [] };
};

/** Suggestions for what is typed: the phone's own at once, then the server's. */
const useSuggestions = (typed, source) => {
  const text = tidyName(typed);
  const { saved, late } = useSavedSuggestions(text, source);

  const asksServer = Boolean(text || source.listsAllAtFirst);
  const [fetched, setFetched] = useState({});
  useEffect(() => {
    if (!asksServer) return undefined;
    const controller = new AbortController();
    const typedAt = Date.now();
    const ask = async () => {
      const { reply } = await urgently(source.fetch(text, controller.signal)).catch(() => ({}));
      if (controller.signal.aborted) return;
      if (!reply) timer = setTimeout(ask, RETRY_MS);
      const isPrompt = Date.now() - typedAt < REACTION_MS;
      setFetched((last) => ({
        text,
        suggestions: reply?.suggestions,
        before: last.text === text ? last.before : last.suggestions,
        isPrompt,
      }));
    };
    let timer = setTimeout(ask, text ? TYPING_PAUSE_MS : 0);
    return () => {
      clearTimeout(timer);
      controller.abort();
    };
  }, [source, text, asksServer]);

  const isAnswered = fetched.text === text;
  const key = normalizeName(text);
  // The answer to the letters before mostly still holds, and bridges the wait for this one.
  const earlier = (isAnswered ? fetched.before : fetched.suggestions) ?? [];
  const stillFitting = earlier.filter(({ name }) => key && normalizeName(name).startsWith(key));
  const atOnce = exactFirst(join(saved, stillFitting), text);
  const all = isAnswered
    ? join(join(atOnce, fetched.suggestions), join(late, fetched.suggestions))
    : join(atOnce, late);
  return {
    suggestions: isAnswered && fetched.isPrompt ? exactFirst(all, text) : all,
    isLoading: asksServer && !isAnswered,
    isOffline: isAnswered && !fetched.suggestions,
  };
};

export default useSuggestions;
