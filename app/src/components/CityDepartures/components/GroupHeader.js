import { dayOf, findNextBus, summarizeDay } from '@local-bus-timetable/rules';

import { clockTime, dayAndTime } from '../../../data/timeWords';
import { count, dotted, sentence } from '../../../data/words';
import Card from '../../common/Card';
import Disc from '../../common/Disc';
import Icon from '../../common/Icon';
import ListRow from '../../common/ListRow';
import Text from '../../common/Text';

const GroupHeader = ({ group: { destination, legs }, city, now, day, isWhole, onPress }) => {
  const { first, last } = summarizeDay(legs, day);
  const next =
    day === dayOf(now) &&
    `Next ${dayAndTime(findNextBus(legs, now).next.leavesAt, now).replace(/^(Tomorrow|Next)/, (word) => word.toLowerCase())}`;
  // Of part of a board, the first and the last are not known.
  const facts = isWhole
    ? [
        count(legs.length, 'bus'),
        first !== last && `first ${clockTime(first)} · last ${clockTime(last)}`,
      ]
    : [`${count(legs.length, 'bus')} so far`];
  const title =
    destination.state === city.state
      ? destination.name
      : `${destination.name}, ${destination.state}`;

  return (
    <Card isLast={false}>
      <ListRow
        testID="destination-group"
        label={sentence(`To ${title}`, next, dotted(...facts).replaceAll(' ·', ','))}
        left={<Disc place={destination} />}
        title={title}
        titleVariant="title"
        description={dotted(...facts)}
        right={<Icon name="chevronRight" color="onSurfaceVariant" />}
        onPress={() => onPress(destination)}>
        {next && <Text variant="small">{next}</Text>}
      </ListRow>
    </Card>
  );
};

export default GroupHeader;
