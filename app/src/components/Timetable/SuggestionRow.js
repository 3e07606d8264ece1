import ListRow from '@/components/common/ListRow';
import { t } from '@/data/translate';
import { cityName, dotted, placeName, stateName } from '@/data/words';

import PlaceAvatar from './PlaceAvatar';

const describeBuses = (count) => (count === 0 ? t('picker.noBusesYet') : t('bus.count', { count }));

const SuggestionRow = ({ suggestion, note, onPress }) => {
  const { kind, buses, isUncounted, otherName } = suggestion;
  const [name, state] = [placeName(suggestion), stateName(suggestion.state)];
  // The spelling that was entered tells a town from its namesake in Hindi.
  const aside = otherName ?? (name !== suggestion.name && suggestion.name);
  return (
    <ListRow
      testID="suggestion"
      left={
        <PlaceAvatar place={suggestion} icon={kind === 'city' ? 'cityVariantOutline' : 'busStop'} />
      }
      title={aside ? `${name} (${aside})` : name}
      description={dotted(
        kind === 'city' ? state : `${cityName(suggestion)}, ${state}`,
        buses !== undefined && !isUncounted && describeBuses(buses),
        note
      )}
      onPress={onPress}
    />
  );
};

export default SuggestionRow;
