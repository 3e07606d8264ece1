import { answerFor, changesSince, standsOf } from '@local-bus-timetable/rules';
import { useNavigation } from '@react-navigation/native';
import { useDeferredValue, useMemo } from 'react';
import { useRecoilValue } from 'recoil';

import AnswerRow from '@/components/Timetable/AnswerRow';
import useChosenTime from '@/components/Timetable/useChosenTime';
import useNamesakes from '@/components/Timetable/useNamesakes';
import IconButton from '@/components/common/IconButton';
import { t } from '@/data/translate';
import { isTrusted, searchTitle } from '@/data/words';
import { screenFor } from '@/links';
import { sightingsState } from '@/state/atoms';
import { useSavedBuses } from '@/state/hooks/useBuses';
import useJourneys from '@/state/hooks/useJourneys';
import { useStandBuses } from '@/state/hooks/useStand';

import describeSearch from './describeSearch';

/** What has changed on a pinned trip since she last opened it. */
const useChanges = ({ search, legs, isWhole }) => {
  const seen = useRecoilValue(sightingsState).find(({ id }) => id === search.id)?.seen;
  return useMemo(() => (seen && isWhole ? changesSince(seen, legs) : []), [seen, legs, isWhole]);
};

const NOT_READ_YET = { legs: [], placesById: new Map() };

const SearchRow = ({ search, isFirst, isLast, onMenu }) => {
  const navigation = useNavigation();
  const time = useChosenTime();
  const { now } = time;
  // A city may have thousands of buses to unpack, so Home is drawn first.
  const isReady = useDeferredValue(true, Boolean(search.to));
  const buses = useStandBuses(
    useSavedBuses(isReady ? search : undefined) ?? { ...NOT_READ_YET, search }
  );
  const { legs, placesById } = buses;
  const answer = useMemo(() => answerFor(legs, time), [legs, time]);
  const [usualStand] = useMemo(() => standsOf(legs, placesById), [legs, placesById]);
  const journeys = useJourneys(buses, answer, time);
  const changes = useChanges(buses);

  // A journey stands in for the next bus where no direct one is listed.
  const journey = !answer.next && journeys.journeys[0];
  const departures = journey ? [journey.first, journey.second] : [answer.next].filter(Boolean);
  const routes = departures.map(({ route }) => route);
  // A typed name is shown as the timetable spells it, once that is known.
  const named = { from: buses.from ?? search.from, to: buses.to ?? search.to };
  const titled = useNamesakes(named);
  const describe = (options) => ({
    title: searchTitle(titled, options.spoken),
    ...(isReady &&
      describeSearch({ buses, answer, journeys, changes, routes, usualStand, now }, options)),
  });

  return (
    <AnswerRow
      testID={search.isPinned ? 'pinned-search' : 'recent-search'}
      describe={describe}
      next={departures[0]}
      flagged={routes.find((route) => !isTrusted(route))}
      buses={journey ? journeys : buses}
      now={now}
      isFirst={isFirst}
      isLast={isLast}
      button={
        <IconButton
          icon="dotsVertical"
          color="onSurfaceVariant"
          label={t('home.options.label', { search: searchTitle(titled, true) })}
          onPress={() => onMenu({ ...search, ...named })}
        />
      }
      onPress={() => navigation.push(...screenFor(search))}
    />
  );
};

export default SearchRow;
