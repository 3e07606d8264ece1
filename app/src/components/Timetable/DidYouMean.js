import {
  asTarget,
  cityTarget,
  createSearch,
  distinctBy,
  isNamedAsCity,
  normalizeName,
  searchKey,
  targetKey,
} from '@local-bus-timetable/rules';

import Card from '@/components/common/Card';
import ListRow from '@/components/common/ListRow';
import SectionTitle from '@/components/common/SectionTitle';
import { t } from '@/data/translate';
import { dotted, searchTitle, sentence, stateName } from '@/data/words';
import useSuggestions, { PLACES } from '@/state/hooks/useSuggestions';

import PlaceAvatar from './PlaceAvatar';
import { useOpenSearch } from './useOpeners';

const OFFERS = 3;

/** The places with buses that a doubtful name is like, best first. A sure place stands for itself. */
const useReadings = (place, isDoubtful) => {
  const { suggestions } = useSuggestions(place && isDoubtful ? place.name : '', PLACES);
  if (!place || !isDoubtful) return [place];
  const isTheSame = ({ name, state }) =>
    normalizeName(name) === normalizeName(place.name) && state === (place.state ?? state);
  // A stop that is named as its city would read as that city, twice over.
  return suggestions
    .filter((each) => each.buses > 0 && !isTheSame(each))
    .map((each) => (isNamedAsCity(each) ? cityTarget(each) : asTarget(each)));
};

const bestPairs = (froms, tos) =>
  froms
    .flatMap((from, fromRank) =>
      tos.map((to, toRank) => ({ rank: fromRank + toRank, search: createSearch(from, to) }))
    )
    .filter(({ search: { from, to } }) => !to || targetKey(from) !== targetKey(to))
    .sort((a, b) => a.rank - b.rank)
    .map(({ search }) => search);

const statesOf = ({ from, to }) =>
  dotted(...new Set([from, to ?? from].map(({ state }) => stateName(state))));

/** Offers whole searches in place of one whose `doubtful` sides name no place that has buses. */
const DidYouMean = ({ buses: { search, from, to }, doubtful }) => {
  const openSearch = useOpenSearch('replace');
  const froms = useReadings(from ?? search.from, doubtful.includes('from'));
  const tos = useReadings(to ?? search.to, doubtful.includes('to'));
  const offers = distinctBy(bestPairs(froms, tos), searchKey).slice(0, OFFERS);
  if (offers.length === 0) return null;

  return (
    <>
      <SectionTitle>{t('names.didYouMean')}</SectionTitle>
      <Card>
        {offers.map((offer) => (
          <ListRow
            key={searchKey(offer)}
            label={sentence(searchTitle(offer, true), statesOf(offer))}
            left={<PlaceAvatar place={offer.to ?? offer.from} icon="bus" />}
            title={searchTitle(offer)}
            description={statesOf(offer)}
            onPress={() => openSearch(offer, search)}
          />
        ))}
      </Card>
    </>
  );
};

export default DidYouMean;
