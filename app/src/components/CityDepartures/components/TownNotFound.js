import { isPlaceId, reachedMatcher, reachedTwins } from '@local-bus-timetable/rules';
import { useMemo } from 'react';

import { t } from '@/data/translate';

import NotListed from './NotListed';
import PlaceList from './PlaceList';
import SearchOnward from './SearchOnward';

/** In place of a town's buses, when no bus reaches a town of that very name. */
const TownNotFound = ({ to, board, header, onChoose }) => {
  const { allReached } = board;
  const [twins, offers] = useMemo(() => {
    if (isPlaceId(to.name)) return [[], []];
    const same = reachedTwins(allReached, to);
    return [same, [...new Set([...same, ...reachedMatcher(allReached).near(to.name)])]];
  }, [allReached, to]);
  return (
    <PlaceList
      sections={[{ title: t('board.goingTo.didYouMean'), places: offers }]}
      board={board}
      header={
        <>
          {header}
          <NotListed to={to} board={board} mayBeMisspelt={twins.length > 0} />
          <SearchOnward to={to} board={board} />
        </>
      }
      onChoose={onChoose}
    />
  );
};

export default TownNotFound;
