import { dayOf, findNextBus, summarizeDay } from '@local-bus-timetable/rules';

import { clockTime, dayAndTime } from '../../../data/timeWords';
import { count, dotted, placeLabel, sentence } from '../../../data/words';
import PlaceAvatar from '../../Timetable/PlaceAvatar';
import Card from '../../common/Card';
import Icon from '../../common/Icon';
import ListRow from '../../common/ListRow';
import Text from '../../common/Text';

const GroupHeader = ({ group: { destination, legs }, city, now, day, isWhole, onPress }) => {
  const { leavesAt } = findNextBus(legs, now).next;
  // Once today's have all left, the rows and the header both speak of the next day with a bus.
  const { first, last } = summarizeDay(legs, day === dayOf(now) ? dayOf(leavesAt) : day);
  const summary = dotted(
    day === dayOf(now) && `Next: ${dayAndTime(leavesAt, now, { midSentence: true })}`,
    count(legs.length, 'bus') + (isWhole ? '' : ' so far')
  );
  // Of part of a board, the first and the last are not known.
  const span =
    isWhole && first !== last ? `first ${clockTime(first)} · last ${clockTime(last)}` : undefined;
  const name = placeLabel(destination);
  const title = destination.state === city.state ? name : `${name}, ${destination.state}`;

  return (
    <Card isLast={false}>
      <ListRow
        testID="destination-group"
        label={sentence(`To ${title}`, summary, span)}
        left={<PlaceAvatar place={destination} />}
        title={title}
        titleVariant="title"
        description={span}
        right={<Icon name="chevronRight" color="onSurfaceVariant" />}
        onPress={() => onPress(destination)}>
        <Text variant="small">{summary}</Text>
      </ListRow>
    </Card>
  );
};

export default GroupHeader;
