import { cloneElement, useEffect, useImperativeHandle, useMemo, useRef, useState } from 'react';
import { useWindowDimensions } from 'react-native';

import LongList from '../common/LongList';
import useIsOpening from '../common/useIsOpening';

/** The screen's height for each item in view, once the bar and the header have had their share. */
const HEIGHT_PER_ITEM = 125;

/** What a screen opens with. The others in view come in the next frame. */
const OPENING_ITEMS = 3;

/** Time for the rows in view to be shown first. */
const REST_AFTER_MS = 30;

const NOTHING_YET = { data: [], renderItem: () => null };
const TOP = { offset: 0, animated: false };

/** Keys by position among a type, so that new buses redraw the rows that are there. */
const drawInPlace = (items, renderItem) => {
  const counts = {};
  return items.map((item) => {
    counts[item.type] = (counts[item.type] ?? 0) + 1;
    return cloneElement(renderItem({ item }), { key: `${item.type} ${counts[item.type]}` });
  });
};

/**
 * A long list of rows that hold no state. Its first screenful is part of the header, where nothing
 * has to be measured, and so shows in one frame. The rest is virtualised, and follows.
 * A new `question` starts at the top; any other change leaves the list where it is.
 */
const TimetableList = ({ ref, question, header, data, renderItem, onRefresh }) => {
  const list = useRef(null);
  const { height } = useWindowDimensions();
  const inView = Math.ceil(height / HEIGHT_PER_ITEM);

  const isOpening = useIsOpening();
  const firstItems = useMemo(
    () => drawInPlace(data.slice(0, inView), renderItem),
    [data, inView, renderItem]
  );

  const [rest, setRest] = useState(NOTHING_YET);
  useEffect(() => {
    if (isOpening) return undefined;
    // Not a transition: FlashList crashes if a render that changed its data is interrupted.
    const drawRest = () => setRest({ question, data: data.slice(inView), renderItem });
    const timer = setTimeout(drawRest, REST_AFTER_MS);
    return () => clearTimeout(timer);
  }, [question, data, inView, renderItem, isOpening]);

  useEffect(() => {
    list.current.scrollToOffset(TOP);
  }, [question]);

  useImperativeHandle(ref, () => ({
    scrollToKey: (key) => {
      const index = rest.data.findIndex((item) => item.key === key);
      if (index < 0) list.current.scrollToOffset(TOP);
      else list.current.scrollToIndex({ index, animated: false });
    },
  }));

  return (
    <LongList
      ref={list}
      header={
        <>
          {header}
          {isOpening ? firstItems.slice(0, OPENING_ITEMS) : firstItems}
        </>
      }
      // Until they are redrawn, the last question's rows are kept off the screen.
      ListHeaderComponentStyle={rest.question === question ? undefined : { paddingBottom: height }}
      data={rest.data}
      renderItem={rest.renderItem}
      onRefresh={onRefresh}
    />
  );
};

export default TimetableList;
