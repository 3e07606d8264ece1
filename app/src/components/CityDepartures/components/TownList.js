import { isVerified, legsTo, oncePerObject, standsOf } from '@local-bus-timetable/rules';
import { useMemo } from 'react';
import { View } from 'react-native';

import DepartureRow from '@/components/Timetable/DepartureRow';
import Button from '@/components/common/Button';
import Card from '@/components/common/Card';
import LongList from '@/components/common/LongList';
import Row from '@/components/common/Row';
import SectionTitle from '@/components/common/SectionTitle';
import { cityName, t } from '@/data/translate';

import TownRow from './TownRow';
import { townItems, withOpenTowns } from './townItems';

/** The board as a list of towns, each of which opens in place. */
const TownList = ({ buses, found, opening, rowProps, onSearch, ...listProps }) => {
  const { from: city, legs, isWhole, tooLarge } = buses;
  const { placesById, time, usualStand: onlyStand } = rowProps;
  const towns = useMemo(() => townItems(found, opening), [found, opening]);
  const items = useMemo(() => withOpenTowns(towns, time), [towns, time]);
  // Where no bus is verified, the bar says so once.
  const flagsUnverified = useMemo(() => legs.some(isVerified), [legs]);
  // A town's buses mostly share a stand, but in a metropolis none goes without saying.
  const usualStandOf = useMemo(
    () =>
      oncePerObject((place) => onlyStand || (!tooLarge && standsOf(legsTo(place), placesById)[0])),
    [onlyStand, tooLarge, placesById]
  );
  const townProps = {
    city,
    placesById,
    isWhole,
    time,
    hasStands: !onlyStand,
    flagsUnverified,
    opening,
  };

  const renderers = {
    title: ({ key }) => (
      <SectionTitle>{t(`board.section.${key}`, { city: cityName(city) })}</SectionTitle>
    ),
    town: ({ place, isFirst, isLast }) => (
      <TownRow
        {...townProps}
        place={place}
        usualStand={usualStandOf(place)}
        isFirst={isFirst}
        isLast={isLast}
      />
    ),
    row: ({ place, row, isNext, isLastListed, isLast = false }) => (
      <DepartureRow
        {...row}
        {...rowProps}
        usualStand={usualStandOf(place)}
        countsDown={isWhole && isNext}
        remark={isWhole && isLastListed && t('departure.lastListed')}
        isLast={isLast}
      />
    ),
    links: ({ place, hidden, areEarlierToday, isLast = false }) => (
      <Card isFirst={false} isLast={isLast}>
        <Row spread>
          <View>
            {hidden > 0 && (
              <Button onPress={() => opening.set(place, 'all')}>
                {t(areEarlierToday ? 'board.town.earlierToday' : 'board.town.others', {
                  count: hidden,
                })}
              </Button>
            )}
          </View>
          <Button onPress={() => onSearch(place.target)}>{t('board.town.asSearch')}</Button>
        </Row>
      </Card>
    ),
  };

  return (
    <LongList data={items} renderItem={({ item }) => renderers[item.type](item)} {...listProps} />
  );
};

export default TownList;
