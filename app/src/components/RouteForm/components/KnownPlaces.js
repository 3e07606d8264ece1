import { targetKey } from '@local-bus-timetable/rules';

import SuggestionRow from '@/components/Timetable/SuggestionRow';
import Card from '@/components/common/Card';
import SectionTitle from '@/components/common/SectionTitle';
import useSuggestions, { PLACES } from '@/state/hooks/useSuggestions';

/** The suggestions for `text` that pass `fits`, so that one place is not entered a second time. */
const KnownPlaces = ({ title, text, fits, onPick }) => {
  const places = useSuggestions(text, PLACES).suggestions.filter(fits);
  if (places.length === 0) return null;
  return (
    <>
      <SectionTitle>{title}</SectionTitle>
      <Card>
        {places.map((place) => (
          <SuggestionRow key={targetKey(place)} suggestion={place} onPress={() => onPick(place)} />
        ))}
      </Card>
    </>
  );
};

export default KnownPlaces;
