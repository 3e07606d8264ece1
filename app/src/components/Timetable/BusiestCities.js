import { asTarget, targetKey } from '@local-bus-timetable/rules';

import Card from '@/components/common/Card';
import SectionTitle from '@/components/common/SectionTitle';
import useSuggestions, { CITIES } from '@/state/hooks/useSuggestions';

import SuggestionRow from './SuggestionRow';

/** Somewhere to start, for a rider who has searched for nothing yet. */
const BusiestCities = ({ title, count, whenNone = null, onPick }) => {
  const { suggestions, isLoading, isOffline } = useSuggestions('', CITIES);
  const cities = suggestions.slice(0, count);
  if (cities.length === 0) return isLoading || isOffline ? null : whenNone;
  return (
    <>
      <SectionTitle>{title}</SectionTitle>
      <Card>
        {cities.map((city) => (
          <SuggestionRow
            key={targetKey(city)}
            suggestion={city}
            onPress={() => onPick(asTarget(city))}
          />
        ))}
      </Card>
    </>
  );
};

export default BusiestCities;
