import { findFirstToCome, leavingSoon, signboardOf, standsOf } from '@local-bus-timetable/rules';

import Button from '@/components/common/Button';
import SectionTitle from '@/components/common/SectionTitle';
import { t } from '@/data/translate';
import { placeName, sentence } from '@/data/words';

import { Tile, Tiles } from './Tiles';
import describeTime from './describeTime';

const TILES = 4;

const Title = ({ children, count, label, onShowAll }) => (
  <SectionTitle
    action={
      <Button label={label} onPress={onShowAll}>
        {t('board.main.all', { count })}
      </Button>
    }>
    {children}
  </SectionTitle>
);

const MainPlaces = ({ board, onChooseTown, onShowTowns }) => {
  const { towns, stops } = board.reached;
  const [kind, places] = towns.length > 0 ? ['towns', towns] : ['stops', stops];
  return (
    <>
      <Title
        count={places.length}
        label={t(`board.main.allOf.${kind}`, { count: places.length })}
        onShowAll={onShowTowns}>
        {t(`board.main.title.${kind}`)}
      </Title>
      <Tiles>
        {places.slice(0, TILES).map((place) => {
          const legs = board.legsReaching(place);
          const time = describeTime(findFirstToCome(legs, board.time.start), board);
          return (
            <Tile
              key={place.key}
              testID="main-town"
              label={sentence(
                placeName(place.target),
                t('bus.count', { count: legs.length }),
                t('board.next', { time: time.when }),
                ...time.spokenDetails
              )}
              place={place.target}
              buses={legs.length}
              time={time}
              onPress={() => onChooseTown(place.target)}
            />
          );
        })}
      </Tiles>
    </>
  );
};

const MainStands = ({ board, onChooseStand, onShowStands }) => {
  const stands = standsOf(board.allLegs);
  return (
    <>
      <Title
        count={stands.length}
        label={t('board.main.allOf.stands', { count: stands.length })}
        onShowAll={onShowStands}>
        {t('board.stand.question')}
      </Title>
      <Tiles>
        {stands.slice(0, TILES).map(({ placeId, buses }) => {
          const place = board.placesById.get(placeId);
          return (
            <Tile
              key={placeId}
              label={sentence(placeName(place), t('bus.count', { count: buses }))}
              place={place}
              buses={buses}
              onPress={() => onChooseStand(place)}
            />
          );
        })}
      </Tiles>
    </>
  );
};

const LeavingSoon = ({ board, onShowTimes }) => (
  <>
    <SectionTitle action={<Button onPress={onShowTimes}>{t('board.main.more')}</Button>}>
      {t('board.main.leavingSoon')}
    </SectionTitle>
    <Tiles>
      {leavingSoon(board.legs, board.time.start, TILES).map((departure) => {
        const { destination, via } = signboardOf(departure, board.placesById, board.busesAt);
        const time = describeTime(departure, board);
        return (
          <Tile
            key={departure.route.id}
            testID="leaving-soon"
            label={sentence(
              t('departure.spokenTo', { time: time.when, place: placeName(destination) }),
              ...time.spokenDetails
            )}
            place={destination}
            time={time}
            onPress={() => board.openDeparture(departure, via)}
          />
        );
      })}
    </Tiles>
  </>
);

/** The tiles that head a board. Each kind takes the same room, so that one replaces another in place. */
const Highlights = (props) => {
  const { isWhole, reached, namesStand } = props.board;
  // A part of the buses would rank the wrong towns.
  if (!isWhole) return <LeavingSoon {...props} />;
  // A city's own buses pass many stands, so a time says little until she has chosen hers.
  if (reached.towns.length === 0 && namesStand) return <MainStands {...props} />;
  return <MainPlaces {...props} />;
};

export default Highlights;
