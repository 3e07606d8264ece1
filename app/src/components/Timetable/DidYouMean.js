import { normalizeName, targetKey } from '@local-bus-timetable/rules';

import useSuggestions, { PLACES } from '../../state/hooks/useSuggestions';
import Card from '../common/Card';
import SectionTitle from '../common/SectionTitle';
import SuggestionRow from '../common/SuggestionRow';

const DidYouMean = ({ typed, onPick }) => {
  const near = useSuggestions(typed.name, PLACES)
    .suggestions.filter(({ buses }) => buses > 0)
    .filter(
      ({ name, state }) =>
        normalizeName(name) !== normalizeName(typed.name) || state !== typed.state
    )
    .slice(0, 3);
  if (near.length === 0) return null;
  return (
    <>
      <SectionTitle>Did you mean…</SectionTitle>
      <Card>
        {near.map((suggestion) => (
          <SuggestionRow
            key={targetKey(suggestion)}
            suggestion={suggestion}
            onPress={() => onPick(suggestion)}
          />
        ))}
      </Card>
    </>
  );
};

export default DidYouMean;
