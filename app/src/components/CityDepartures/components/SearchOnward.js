import { useOpenSearch } from '@/components/Timetable/useOpeners';
import Card from '@/components/common/Card';
import Icon from '@/components/common/Icon';
import ListRow from '@/components/common/ListRow';
import { t } from '@/data/translate';
import { searchTitle } from '@/data/words';

/** Leads to the search for a town that no bus of the board reaches, which may be had with a change. */
const SearchOnward = ({ to, board, onLeave }) => {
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

export default SearchOnward;
