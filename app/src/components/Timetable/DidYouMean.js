import {
  asTarget,
  cityTarget,
  createSearch,
  isNamedAsCity,
  normalizeName,
  searchKey,
  targetKey,
} from '@local-bus-timetable/rules';
import { useRecoilValue } from 'recoil';

import Card from '@/components/common/Card';
import ListRow from '@/components/common/ListRow';
import SectionTitle from '@/components/common/SectionTitle';
import { t } from '@/data/translate';
import { twinBuses } from '@/data/twinWords';
import { dotted, searchTitle, sentence, stateName } from '@/data/words';
import { nowState } from '@/state/atoms';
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

/**
 * Offers whole searches in place of one whose `doubtful` sides name no known place. Those that sound
 * the same and have buses come first.
 */
const DidYouMean = ({ answer: { search, otherSpellings, from, to }, doubtful }) => {
  const now = useRecoilValue(nowState);
  const openSearch = useOpenSearch('replace');
  const froms = useReadings(from ?? search.from, doubtful.includes('from'));
  const tos = useReadings(to ?? search.to, doubtful.includes('to'));
  const twins = new Map(otherSpellings.map((twin) => [searchKey(twin.search), twin]));
  const searches = [...otherSpellings.map((twin) => twin.search), ...bestPairs(froms, tos)];
  const offers = [...new Map(searches.map((offer) => [searchKey(offer), offer]))];
  if (offers.length === 0) return null;

  return (
    <>
      <SectionTitle>{t('names.didYouMean')}</SectionTitle>
      <Card>
        {offers.slice(0, OFFERS).map(([key, offer]) => {
          const facts = dotted(statesOf(offer), twins.has(key) && twinBuses(twins.get(key), now));
          return (
            <ListRow
              key={key}
              label={sentence(searchTitle(offer, true), facts)}
              left={<PlaceAvatar place={offer.to ?? offer.from} icon="bus" />}
              title={searchTitle(offer)}
              description={facts}
              onPress={() => openSearch(offer, search)}
            />
          );
        })}
      </Card>
    </>
  );
};

export default DidYouMean;
