import Button from '@/components/common/Button';
import { whenLabel } from '@/data/departureWords';
import { t } from '@/data/translate';

const TIMES_NAMED = 2;

/** Names the unverified buses that leave before a verified one, since their rows are below its. */
const SoonerUnverified = ({ verified, unverified, placesById, onPress }) => {
  const sooner = unverified.filter(({ sortsAt }) => sortsAt < verified.at(-1)?.sortsAt);
  const times = [
    ...new Set(sooner.slice(0, TIMES_NAMED).map((each) => whenLabel(each, placesById))),
  ];
  if (times.length === 0) return null;
  return (
    <Button icon="arrowDown" onPress={onPress}>
      {t('results.soonerUnverified', { times: times.join(', ') })}
    </Button>
  );
};

export default SoonerUnverified;
