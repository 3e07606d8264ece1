import { useMemo } from 'react';

import LongList from '@/components/common/LongList';
import SectionTitle from '@/components/common/SectionTitle';

import BoardRow from './BoardRow';
import DueBefore from './DueBefore';
import MayBeMore, { MAY_BE_MORE } from './MayBeMore';
import timeItems from './timeItems';
import useSteadyMinute from './useSteadyMinute';

/** The buses in clock order: the whole board's by the hour, or a town's with the arrival there. */
const TimeList = ({ board, header, onRefresh }) => {
  const { legs, town, isWhole, start, time } = board;
  const minute = useSteadyMinute(time.now);
  const items = useMemo(
    () => [...timeItems(legs, { minute, start, byHour: !town }), ...(isWhole ? [] : [MAY_BE_MORE])],
    [legs, minute, start, town, isWhole]
  );

  const namesArrival = ({ route, toIndex }) =>
    town?.placeIds.size > 1 || toIndex < route.stops.length - 1;
  const renderers = {
    title: ({ title }) => <SectionTitle>{title}</SectionTitle>,
    row: (item) => (
      <BoardRow item={item} board={board} namesArrival={namesArrival(item.departure)} />
    ),
    mayBeMore: () => <MayBeMore />,
  };

  return (
    <LongList
      data={items}
      renderItem={({ item }) => renderers[item.type](item)}
      header={
        <>
          {header}
          <DueBefore minute={minute} board={board} />
        </>
      }
      onRefresh={onRefresh}
    />
  );
};

export default TimeList;
