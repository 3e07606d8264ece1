import {
  isTwin,
  normalizeName,
  reachedMatcher,
  tidyName,
  typedPlace,
} from '@local-bus-timetable/rules';
import { useEffect, useMemo, useState } from 'react';

import Card from '@/components/common/Card';
import FullScreenModal from '@/components/common/FullScreenModal';
import Icon from '@/components/common/Icon';
import ListRow from '@/components/common/ListRow';
import Screen from '@/components/common/Screen';
import SearchBar from '@/components/common/SearchBar';
import { t } from '@/data/translate';
import { cityName, placeName } from '@/data/words';

import AllUnverified from './AllUnverified';
import MayBeMore from './MayBeMore';
import NotListed from './NotListed';
import PlaceList from './PlaceList';
import SearchOnward from './SearchOnward';

/** Fewer letters are near too many names. */
const LETTERS_TO_GUESS = 4;

const byName = (a, b) => (a.key < b.key ? -1 : 1);

const everyPlace = ({ reached: { towns, stops }, city, isWhole }) => {
  // A part of the buses would rank the wrong towns.
  const inOrder = (places) => (isWhole ? places : [...places].sort(byName));
  return [
    {
      title: isWhole ? t('board.goingTo.busiestFirst') : t('board.goingTo.soFar'),
      places: inOrder(towns),
    },
    { title: t('board.within', { city: cityName(city) }), places: inOrder(stops) },
  ];
};

const findMatches = (reached, text) => {
  const { startingWith, near } = reachedMatcher(reached);
  const starting = startingWith(text);
  const key = normalizeName(text);
  const isExact = ({ target }) =>
    [target.name, placeName(target)].some((name) => normalizeName(name) === key);
  const exact = starting.filter(isExact);
  const guesses = key.length >= LETTERS_TO_GUESS || starting.length === 0 ? near(text) : [];
  return {
    exact,
    plain: [...new Set([...exact, ...starting])],
    guesses: guesses.filter((place) => !starting.includes(place)),
  };
};

/** Every place that the board's buses reach, with its next bus, narrowed by what she types. */
const GoingToPicker = ({ board, isTyping, hasTown, onChoose, onDismiss }) => {
  const { allReached } = board;
  const [typed, setTyped] = useState('');
  const text = tidyName(typed);
  const matches = useMemo(
    () => (text ? findMatches(allReached, text) : undefined),
    [allReached, text]
  );
  // Indexing once the list is drawn, as the keyboard rises, keeps the first keystroke quick.
  useEffect(() => {
    const timer = setTimeout(reachedMatcher, 100, allReached);
    return () => clearTimeout(timer);
  }, [allReached]);

  const choose = (place) => {
    onDismiss();
    onChoose(place);
  };
  const to = typedPlace(text);
  const submit = () => text && choose(matches.exact.length === 1 ? matches.exact[0].target : to);
  const isKnown = !matches || matches.exact.length > 0;
  const isUnlike = matches?.plain.length === 0;
  const sections = matches
    ? [
        { places: matches.plain },
        {
          title: isUnlike ? t('board.goingTo.didYouMean') : t('board.goingTo.similar'),
          places: matches.guesses,
        },
      ]
    : everyPlace(board);

  return (
    <FullScreenModal label={t('board.goingTo.title')} onBack={onDismiss}>
      <Screen
        bar={
          <SearchBar
            label={t('board.goingTo.label')}
            placeholder={t('board.goingTo.placeholder')}
            value={typed}
            onChangeText={setTyped}
            onSubmit={submit}
            onBack={onDismiss}
            autoFocus={isTyping}
          />
        }>
        <PlaceList
          sections={sections}
          board={board}
          resetKey={text}
          header={
            <>
              {!text && <AllUnverified board={board} />}
              {!text && hasTown && (
                <Card>
                  <ListRow
                    left={<Icon name="close" />}
                    title={t('board.goingTo.anywhere')}
                    onPress={() => choose(undefined)}
                  />
                </Card>
              )}
              {isUnlike && (
                <NotListed
                  to={to}
                  board={board}
                  mayBeMisspelt={matches.guesses.some(({ target }) => isTwin(to, target))}
                />
              )}
            </>
          }
          footer={
            <>
              {!isKnown && <SearchOnward to={to} board={board} onLeave={onDismiss} />}
              {!board.isWhole && <MayBeMore />}
            </>
          }
          onChoose={choose}
        />
      </Screen>
    </FullScreenModal>
  );
};

export default GoingToPicker;
