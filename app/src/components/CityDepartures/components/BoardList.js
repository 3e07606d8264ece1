import { dayOf, stopTarget } from '@local-bus-timetable/rules';
import { memo, useCallback, useMemo, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';

import BoardRow from './BoardRow';
import GroupHeader from './GroupHeader';
import LeavingSoon from './LeavingSoon';
import byTimeItems from './byTimeItems';
import groupItems from './groupItems';
import { dayName } from '../../../data/timeWords';
import { withCommas } from '../../../data/words';
import { useOpenDeparture, useOpenSearch } from '../../Timetable/useOpeners';
import Button from '../../common/Button';
import Card from '../../common/Card';
import LongList from '../../common/LongList';
import Message from '../../common/Message';
import SectionTitle from '../../common/SectionTitle';

const styles = StyleSheet.create({ toggle: { justifyContent: 'flex-start', paddingLeft: 27 } });

const BoardList = (props) => {
  const { city, outline, shownLegs, groups, placesById, isWhole, notes, onRefresh } = props;
  const { now, day, standId, goingTo } = props;
  const today = dayOf(now);
  const { busesAt, namesStand } = outline;
  const [isByTime, setIsByTime] = useState(false);
  const [openKeys, setOpenKeys] = useState(new Set());
  const list = useRef(null);
  const openDeparture = useOpenDeparture(day !== today);
  const openSearch = useOpenSearch();

  const items = useMemo(
    () => (isByTime ? byTimeItems(shownLegs, now, day) : groupItems(groups, openKeys, now, day)),
    [isByTime, shownLegs, groups, openKeys, now, day]
  );

  const toggle = ({ group: { key }, isOpen }) => {
    setOpenKeys(
      new Set(isOpen ? [...openKeys].filter((open) => open !== key) : [...openKeys, key])
    );
    // Closing a long group would otherwise leave the rider far below it.
    if (isOpen) list.current.scrollToKey(key);
  };
  const openPair = (to) =>
    openSearch({
      from: standId ? stopTarget(placesById.get(standId)) : city,
      to,
      day: day > today && day,
    });
  const showByTime = useCallback(() => setIsByTime(true), []);

  const groupAgain = <Button onPress={() => setIsByTime(false)}>Group by destination</Button>;

  const renderers = {
    title: (item) => (
      <SectionTitle action={item === items[0] && groupAgain}>{item.title}</SectionTitle>
    ),
    group: ({ group }) => (
      <GroupHeader
        group={group}
        city={city}
        now={now}
        day={day}
        isWhole={isWhole}
        onPress={openPair}
      />
    ),
    row: ({ departure, isFirst, isLast }) => (
      <Card isFirst={isFirst} isLast={isLast}>
        <BoardRow
          departure={departure}
          placesById={placesById}
          city={city}
          busesAt={busesAt}
          now={now}
          day={day}
          namesStand={namesStand}
          isByTime={isByTime}
          onPress={openDeparture}
        />
      </Card>
    ),
    toggle: (item) => {
      const words = item.isOpen ? 'Show fewer' : `Show all ${withCommas(item.group.legs.length)}`;
      return (
        <Card isFirst={false}>
          <Button
            label={`${words} to ${item.group.destination.name}`}
            style={styles.toggle}
            onPress={() => toggle(item)}>
            {words}
          </Button>
        </Card>
      );
    },
  };

  const isGrouped = shownLegs.length > 0 && !isByTime;
  const header = (
    <>
      {notes}
      {shownLegs.length === 0 && (
        <Message
          icon="magnify"
          title="No buses match"
          text="Try another spelling, stand or day, or clear the filters."
        />
      )}
      {isGrouped && day === today && (
        <LeavingSoon
          legs={shownLegs}
          placesById={placesById}
          city={city}
          now={now}
          isWhole={isWhole}
          namesStand={namesStand}
          onOpen={openDeparture}
          onShowAll={showByTime}
        />
      )}
      {isGrouped && day !== today && (
        <SectionTitle action={<Button onPress={showByTime}>See all by time</Button>}>
          {dayName(day, today)}
        </SectionTitle>
      )}
    </>
  );

  return (
    <LongList
      ref={list}
      resetKey={`${day} ${standId} ${isByTime} ${goingTo}`}
      data={items}
      renderItem={({ item }) => renderers[item.type](item)}
      header={header}
      onRefresh={onRefresh}
    />
  );
};

export default memo(BoardList);
