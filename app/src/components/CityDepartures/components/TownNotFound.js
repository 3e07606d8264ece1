import { isPlaceId, reachedMatcher, reachedTwins } from '@local-bus-timetable/rules';
import { useMemo } from 'react';

import PlaceList from './PlaceList';
import { t } from '../../../data/translate';
import { placeLabel, searchTitle } from '../../../data/words';
import { useOpenSearch } from '../../Timetable/useOpeners';
import Card from '../../common/Card';
import Icon from '../../common/Icon';
import ListRow from '../../common/ListRow';
import Text from '../../common/Text';

/** Leads to the search for a town that no bus of the board reaches, which may be had with a change. */
export const SearchOnward = ({ to, board, onLeave }) => {
  const openSearch = useOpenSearch();
  const search = board.searchTo(to);
  return (
    <Card>
      <ListRow
        left={<Icon name="magnify" color="primary" />}
        title={t('board.goingTo.search', { trip: searchTitle(search) })}
        description={t('board.goingTo.withChange')}
        onPress={() => {
          onLeave?.();
          openSearch(search);
        }}
      />
    </Card>
  );
};

export const NotListed = ({ to, board, mayBeMisspelt }) => {
  const claim = board.isWhole ? (mayBeMisspelt ? 'spelling' : 'none') : 'noneSaved';
  return (
    <Card padded aria-live="polite">
      <Text role="heading" aria-level={2} variant="title">
        {t(`board.goingTo.notFound.${claim}`, { place: placeLabel(to) })}
      </Text>
    </Card>
  );
};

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
