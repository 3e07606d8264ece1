import { busesByCity, groupByDestination, standsOf } from '@local-bus-timetable/rules';
import { useMemo } from 'react';

import BoardChips from './BoardChips';
import BoardList from './BoardList';
import FilterSummary from './FilterSummary';
import useBoardFilters from './useBoardFilters';
import { count, dotted, withCommas } from '../../../data/words';
import AnswerNotes from '../../Timetable/AnswerNotes';
import OtherSpellings from '../../Timetable/OtherSpellings';
import IconButton from '../../common/IconButton';
import Screen from '../../common/Screen';
import SearchBar from '../../common/SearchBar';
import TopBar from '../../common/TopBar';
import useCloseOnBack from '../../common/useCloseOnBack';

const describePartial = ({ total, legs, isLoading }) => {
  if (!total || legs.length >= total) return 'These are the saved buses. There may be more';
  const share = `${withCommas(legs.length)} of ${count(total, 'bus')}`;
  return isLoading
    ? `Loading the rest: ${share} so far`
    : `Only part of this board is saved: ${share}`;
};

const Board = ({ answer, title }) => {
  const { from: city, legs, placesById, total, isWhole, isLoading } = answer;
  const filters = useBoardFilters(answer);
  const { shownLegs, isFiltered, goingTo, setGoingTo, isTyping, setIsTyping } = filters;
  const outline = useMemo(
    () => ({
      groups: groupByDestination(legs, placesById, city),
      busesAt: busesByCity(legs, placesById),
      namesStand: standsOf(legs).length > 1,
    }),
    [legs, placesById, city]
  );
  const groups = useMemo(
    () => (shownLegs === legs ? outline.groups : groupByDestination(shownLegs, placesById, city)),
    [shownLegs, legs, outline, placesById, city]
  );
  const notes = useMemo(
    () => (
      <>
        <AnswerNotes answer={answer} partial={describePartial(answer)} />
        <OtherSpellings answer={answer} />
      </>
    ),
    [answer]
  );
  const stopTyping = () => setIsTyping(false);
  useCloseOnBack(isTyping, stopTyping);

  const bar = isTyping ? (
    <SearchBar
      label="Going to"
      placeholder="Going to, or through…"
      value={goingTo}
      onChangeText={setGoingTo}
      onSubmit={stopTyping}
      onBack={stopTyping}
    />
  ) : (
    <TopBar
      title={title}
      subtitle={
        isWhole
          ? dotted(count(shownLegs.length, 'bus'), count(groups.length, 'destination'))
          : city.state
      }
      right={
        <IconButton icon="magnify" label="Find a destination" onPress={() => setIsTyping(true)} />
      }
    />
  );

  return (
    <Screen bar={bar} progress={isLoading && (total ? Math.min(legs.length / total, 1) : true)}>
      <BoardChips filters={filters} placesById={placesById} />
      {/* It comes with the keyboard, so that the first letter does not move the list. */}
      {(isFiltered || isTyping) && <FilterSummary filters={filters} total={legs.length} />}
      <BoardList
        city={city}
        outline={outline}
        shownLegs={shownLegs}
        groups={groups}
        placesById={placesById}
        isWhole={isWhole}
        now={filters.now}
        day={filters.day}
        standId={filters.standId}
        goingTo={filters.tidyText}
        notes={notes}
        onRefresh={answer.refresh}
      />
    </Screen>
  );
};

export default Board;
