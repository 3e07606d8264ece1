import { createSearch } from '@local-bus-timetable/rules';

import PinButton from '@/components/Timetable/PinButton';
import useNamesakes from '@/components/Timetable/useNamesakes';
import AnnouncedText from '@/components/common/AnnouncedText';
import TopBar from '@/components/common/TopBar';
import { t } from '@/data/translate';
import { dotted, placeTitle, stateName } from '@/data/words';

const describeSize = ({ legs, allLegs, allReached: { towns }, city, isWhole }) => {
  if (!isWhole) return stateName(city.state);
  if (legs !== allLegs) return t('board.someOf', { shown: legs.length, count: allLegs.length });
  return dotted(
    t('bus.count', { count: legs.length }),
    towns.length > 0 && t('board.towns', { count: towns.length })
  );
};

/** The stand is named here too, as its chip may be off the edge of the screen. */
const BoardBar = ({ board, standName, onBack }) => {
  const search = createSearch(board.city);
  const { from } = useNamesakes(search);
  return (
    <TopBar
      title={t('board.title', { city: placeTitle(from) })}
      subtitle={
        <AnnouncedText
          isSilent={board.legs === board.allLegs}
          variant="small"
          tone="muted"
          text={dotted(describeSize(board), standName)}
        />
      }
      right={<PinButton search={search} />}
      onBack={onBack}
    />
  );
};

export default BoardBar;
