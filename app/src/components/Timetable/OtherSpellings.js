import { searchKey } from '@local-bus-timetable/rules';

import Card from '@/components/common/Card';
import Icon from '@/components/common/Icon';
import ListRow from '@/components/common/ListRow';
import { twinBuses, twinTitle } from '@/data/twinWords';
import { sentence } from '@/data/words';

import useChosenTime from './useChosenTime';
import { useOpenSearch } from './useOpeners';

const Pointer = ({ twin }) => {
  const { now, params } = useChosenTime();
  const openSearch = useOpenSearch();
  const { search } = twin;
  const buses = twinBuses(twin, now);
  return (
    <ListRow
      testID="other-spelling"
      label={sentence(twinTitle(twin, true), buses)}
      title={twinTitle(twin)}
      titleVariant="strong"
      description={buses}
      right={<Icon name="chevronRight" />}
      onPress={() => openSearch({ ...search, filters: params })}
    />
  );
};

/** Spellings are never merged unasked, so this points to the buses that are under another. */
const OtherSpellings = ({ answer: { otherSpellings } }) =>
  otherSpellings.length > 0 && (
    <Card>
      {otherSpellings.map((twin) => (
        <Pointer key={searchKey(twin.search)} twin={twin} />
      ))}
    </Card>
  );

export default OtherSpellings;
