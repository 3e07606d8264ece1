import PlaceAvatar from './PlaceAvatar';
import { count, dotted } from '../../data/words';
import ListRow from '../common/ListRow';

const describeBuses = (buses) => (buses === 0 ? 'no buses yet' : count(buses, 'bus'));

const SuggestionRow = ({ suggestion, note, onPress }) => {
  const { kind, name, city, state, buses, isUncounted, otherName } = suggestion;
  return (
    <ListRow
      testID="suggestion"
      left={
        <PlaceAvatar place={suggestion} icon={kind === 'city' ? 'cityVariantOutline' : 'busStop'} />
      }
      title={otherName ? `${name} (${otherName})` : name}
      description={dotted(
        kind === 'city' ? state : `${city}, ${state}`,
        buses !== undefined && !isUncounted && describeBuses(buses),
        note
      )}
      onPress={onPress}
    />
  );
};

export default SuggestionRow;
