import { byTrust, isVerified, standsOf } from '@local-bus-timetable/rules';
import { useNavigation } from '@react-navigation/native';
import { useMemo, useRef } from 'react';

import ClockNotes from '@/components/Timetable/ClockNotes';
import DepartureRow from '@/components/Timetable/DepartureRow';
import sectionItems from '@/components/Timetable/sectionItems';
import { useOpenDeparture } from '@/components/Timetable/useOpeners';
import Button from '@/components/common/Button';
import Card from '@/components/common/Card';
import Icon from '@/components/common/Icon';
import ListRow from '@/components/common/ListRow';
import LongList from '@/components/common/LongList';
import SectionTitle from '@/components/common/SectionTitle';
import { fromLabel, otherStandLabel, whenLabel } from '@/data/departureWords';
import { chosenDay, earlierTitle } from '@/data/timeWords';
import { t } from '@/data/translate';
import { dotted } from '@/data/words';
import { formLink } from '@/links';

import Journeys from './Journeys';
import NextBusCard from './NextBusCard';
import OtherStops from './OtherStops';

const SOONER_NAMED = 2;

/** Unverified buses come below verified ones, under a title that explains why time starts again. */
const groupItems = (key, title, departures) => {
  const [verified, unverified] = byTrust(departures);
  const second = verified.length > 0 ? t('results.unverified', { title }) : title;
  return [
    ...sectionItems(key, title, verified, { isUnderEarlier: true }),
    ...sectionItems(`${key}-unverified`, second, unverified, { isUnderEarlier: true }),
  ];
};

/** Names the unverified buses that leave before a verified one, since their rows are below its. */
const SoonerUnverified = ({ later, placesById, onPress }) => {
  const [, sooner] = byTrust(later.slice(0, later.findLastIndex(isVerified)));
  const times = new Set(
    sooner.slice(0, SOONER_NAMED).map((each) => whenLabel(each, placesById, 'short'))
  );
  return (
    times.size > 0 && (
      <Button icon="arrowDown" onPress={onPress}>
        {t('results.soonerUnverified', { times: [...times].join(', ') })}
      </Button>
    )
  );
};

const ResultList = ({ buses, answer, time }) => {
  const { legs, placesById, to } = buses;
  const navigation = useNavigation();
  const list = useRef(null);
  const openDeparture = useOpenDeparture(!time.isNow);

  const [usualStand, otherStand] = useMemo(() => standsOf(legs, placesById), [legs, placesById]);
  // Rows leave out the usual stand, so it is named once: on the card, or else over them.
  const sharedStand = otherStandLabel(answer.next, placesById, usualStand) && fromLabel(usualStand);

  const items = [
    ...groupItems('later', dotted(t('results.later'), chosenDay(time), sharedStand), answer.later),
    ...groupItems('setOut', t('results.setOut'), answer.setOut),
    ...groupItems('earlier', earlierTitle(time), answer.earlier),
    ...groupItems(
      'otherDays',
      t('results.otherDays'),
      answer.otherDays.filter((departure) => departure !== answer.next)
    ),
    { type: 'add', key: 'add' },
  ];

  const sooner = (
    <SoonerUnverified
      later={answer.later}
      placesById={placesById}
      onPress={() => list.current.scrollToKey('later-unverified')}
    />
  );
  const renderers = {
    title: ({ key, title }) => (
      <SectionTitle action={key === 'later' && sooner}>{title}</SectionTitle>
    ),
    row: ({ row }) => (
      <DepartureRow
        {...row}
        placesById={placesById}
        time={time}
        to={to}
        usualStand={usualStand}
        remark={buses.isWhole && row.departure === answer.last && t('departure.lastListed')}
        onPress={openDeparture}
      />
    ),
    add: () => (
      <Card>
        <ListRow
          left={<Icon name="plus" color="primary" />}
          title={t('results.addAnother')}
          onPress={() => navigation.navigate(...formLink(buses))}
        />
      </Card>
    ),
  };

  return (
    <LongList
      ref={list}
      resetKey={JSON.stringify(time.params)}
      data={items}
      renderItem={({ item }) => renderers[item.type](item)}
      header={
        <>
          <ClockNotes />
          <NextBusCard
            buses={buses}
            answer={answer}
            time={time}
            namesStand={Boolean(otherStand)}
            onPress={openDeparture}
          />
          <OtherStops buses={buses} filters={time.params} />
          <Journeys buses={buses} answer={answer} time={time} />
        </>
      }
      onRefresh={buses.refresh}
    />
  );
};

export default ResultList;
