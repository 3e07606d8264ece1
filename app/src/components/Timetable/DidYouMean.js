import { normalizeName, asTarget, createSearch, searchKey } from '@local-bus-timetable/rules';

import PlaceAvatar from './PlaceAvatar';
import { useOpenSearch } from './useOpeners';
import { dotted, searchTitle, sentence } from '../../data/words';
import useSuggestions, { PLACES } from '../../state/hooks/useSuggestions';
import Card from '../common/Card';
import ListRow from '../common/ListRow';
import SectionTitle from '../common/SectionTitle';

const OFFERS = 3;

/** The places with buses that a doubtful name is like, best first. A sure place stands for itself. */
const useReadings = (place, isDoubtful) => {
  const { suggestions } = useSuggestions(place && isDoubtful ? place.name : '', PLACES);
  if (!place || !isDoubtful) return [place];
  const isTheSame = ({ name, state }) =>
    normalizeName(name) === normalizeName(place.name) && state === place.state;
  return suggestions.filter((each) => each.buses > 0 && !isTheSame(each)).map(asTarget);
};

const Offers = ({
  answer: { search, ...known },
  doubtful,
  title = 'Did you mean…',
  limit = OFFERS,
}) => {
  const openSearch = useOpenSearch('replace');
  const froms = useReadings(known.from ?? search.from, doubtful.includes('from'));
  const tos = useReadings(known.to ?? search.to, doubtful.includes('to'));
  const offers = froms
    .flatMap((from, fromRank) =>
      tos.map((to, toRank) => [fromRank + toRank, createSearch(from, to)])
    )
    .sort(([a], [b]) => a - b)
    .map(([, offer]) => [searchKey(offer), offer]);
  if (offers.length === 0) return null;

  return (
    <>
      <SectionTitle>{title}</SectionTitle>
      <Card>
        {[...new Map(offers)].slice(0, limit).map(([key, offer]) => {
          const states = dotted(...new Set([offer.from.state, offer.to?.state]));
          return (
            <ListRow
              key={key}
              label={sentence(searchTitle(offer, 'to'), states)}
              left={<PlaceAvatar place={offer.to ?? offer.from} icon="bus" />}
              title={searchTitle(offer)}
              description={states}
              onPress={() => openSearch(offer, search)}
            />
          );
        })}
      </Card>
    </>
  );
};

/** Offers whole searches in place of one whose `doubtful` sides may be spelled another way. */
const DidYouMean = (props) => props.doubtful.length > 0 && <Offers {...props} />;

export default DidYouMean;
