import { boardIndex, boardOf, filterBoard, tidyName, typedPlace } from '@local-bus-timetable/rules';
import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useMemo, useRef, useState } from 'react';

import ClockNotes from '@/components/Timetable/ClockNotes';
import SavedNote from '@/components/Timetable/SavedNote';
import { useOpenDeparture, useOpenSearch } from '@/components/Timetable/useOpeners';
import Button from '@/components/common/Button';
import Card from '@/components/common/Card';
import SearchBar from '@/components/common/SearchBar';
import Text from '@/components/common/Text';
import { t } from '@/data/translate';
import { formLink } from '@/links';

import TimeList from './TimeList';
import TownList from './TownList';
import useOpenTowns from './useOpenTowns';

const LINK_AFTER_MS = 400;

/** What she has typed in "Going to". The link follows once she pauses, since that redraws every screen. */
const useGoingTo = (placesById) => {
  const navigation = useNavigation();
  const linked = String(useRoute().params.to ?? '');
  const [typed, setTyped] = useState(placesById.get(linked)?.name ?? linked);
  useEffect(() => {
    if (typed === linked) return undefined;
    const timer = setTimeout(() => navigation.setParams({ to: typed || undefined }), LINK_AFTER_MS);
    return () => clearTimeout(timer);
  }, [navigation, typed, linked]);
  return [typed, setTyped];
};

const NotReached = ({ text, buses, onSearch }) => {
  const navigation = useNavigation();
  const to = typedPlace(text);
  return (
    <Card padded aria-live="polite">
      <Text role="heading" aria-level={2} variant="title">
        {t(buses.isWhole ? 'board.goingTo.none' : 'board.goingTo.noneSaved', { place: text })}
      </Text>
      <Button outlined onPress={() => onSearch(to)}>
        {t('board.goingTo.withChange')}
      </Button>
      <Button
        onPress={() => navigation.navigate(...formLink({ from: buses.stand ?? buses.from, to }))}>
        {t('results.empty.add')}
      </Button>
    </Card>
  );
};

/** A board's buses under "Going to", by town or by time. What outlasts a change of view is kept here. */
const Departures = ({ buses, time, isByTime, onlyStand }) => {
  const { from: city, stand, legs, placesById } = buses;
  const [typed, setTyped] = useGoingTo(placesById);
  const text = tidyName(typed);
  const board = useMemo(() => boardOf(legs, placesById, city), [legs, placesById, city]);
  const found = useMemo(() => filterBoard(board, text), [board, text]);
  const isUnreached =
    !found.exact && Object.values(found.sections).every(({ length }) => length === 0);

  const openSearch = useOpenSearch();
  const searchTo = (to) => openSearch({ from: stand ?? city, to, filters: time.params });
  const opening = useOpenTowns(buses, text, found.exact);
  const [townMark, timeMark] = [useRef(), useRef()];
  const rowProps = {
    placesById,
    time,
    usualStand: onlyStand,
    onPress: useOpenDeparture(!time.isNow),
  };
  const shared = {
    buses,
    rowProps,
    resetKey: JSON.stringify([text, isByTime && time.params]),
    header: (
      <>
        <ClockNotes />
        {isUnreached && <NotReached text={text} buses={buses} onSearch={searchTo} />}
      </>
    ),
    onRefresh: buses.refresh,
  };

  return (
    <>
      <SearchBar
        isFilter
        label={t('board.goingTo.label')}
        placeholder={t('board.goingTo.placeholder')}
        value={typed}
        onChangeText={setTyped}
        // Indexing as the keyboard rises keeps the first keystroke quick.
        onFocus={() => setTimeout(boardIndex, 0, board)}
      />
      <SavedNote buses={buses} />
      {isByTime ? (
        <TimeList {...shared} found={text ? found : undefined} bookmarkRef={timeMark} />
      ) : (
        <TownList
          {...shared}
          found={found}
          opening={opening}
          bookmarkRef={townMark}
          onSearch={searchTo}
        />
      )}
    </>
  );
};

export default Departures;
