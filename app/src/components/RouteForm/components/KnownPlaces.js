import { targetKey } from '@local-bus-timetable/rules';

import useSuggestions, { PLACES } from '../../../state/hooks/useSuggestions';
import SuggestionRow from '../../Timetable/SuggestionRow';
import Card from '../../common/Card';
import SectionTitle from '../../common/SectionTitle';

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
