import { cityKey, targetKey } from '@local-bus-timetable/rules';

import useSuggestions, { PLACES } from '../../../state/hooks/useSuggestions';
import SuggestionRow from '../../Timetable/SuggestionRow';
import Card from '../../common/Card';
import SectionTitle from '../../common/SectionTitle';

/** The stops that a city already has, so that one stand does not get a second name. */
const KnownStands = ({ town, onPick }) => {
  const stands = useSuggestions(town.city, PLACES).suggestions.filter(
    (place) => place.kind === 'stop' && cityKey(place) === cityKey(town)
  );
  if (stands.length === 0) return null;
  return (
    <>
      <SectionTitle>Or choose a known stop</SectionTitle>
      <Card>
        {stands.map((stand) => (
          <SuggestionRow key={targetKey(stand)} suggestion={stand} onPress={() => onPick(stand)} />
        ))}
      </Card>
    </>
  );
};

export default KnownStands;
