import { Fragment, useEffect, useImperativeHandle, useMemo, useRef, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import LongList from '../common/LongList';
import useIsOpening from '../common/useIsOpening';

/** The screen's height for each item in view, once the bar and the header have had their share. */
const HEIGHT_PER_ITEM = 125;

/** What a screen opens with. The others in view come in the next frame. */
const OPENING_ITEMS = 3;

/** Time for the rows in view to be shown first. */
const REST_AFTER_MS = 30;

const NOTHING_YET = { data: [], renderItem: () => null };

const positionAmongItsType = (items, index) => {
  const { type } = items[index];
  return `${type} ${items.slice(0, index).filter((item) => item.type === type).length}`;
};

/**
 * A long list whose first screenful is part of its header, where nothing has to be measured, and so
 * shows in one frame. A new `question` starts at the top, and its other rows follow a moment later.
 * Items that are marked `isAnchor` can be scrolled to.
 */
const TimetableList = ({ ref, question, isTyping, header, data, renderItem, onRefresh }) => {
  const list = useRef(null);
  const top = useRef(null);
  const [anchors] = useState(() => new Map());
  const { height } = useWindowDimensions();
  const inView = Math.ceil(height / HEIGHT_PER_ITEM);
  const isOpening = useIsOpening();
  // FlashList only notices that its header has grown when it is drawn again.
  const [, noteTopHeight] = useState();

  const firstItems = useMemo(
    () =>
      data.slice(0, inView).map((item, index) => {
        // Typing redraws the rows that are there. Otherwise a press or the focus stays with its bus.
        const key = isTyping ? positionAmongItsType(data, index) : item.key;
        const keep = (view) => {
          anchors.set(item.key, view);
          return () => anchors.delete(item.key);
        };
        return item.isAnchor ? (
          <View key={key} ref={keep} collapsable={false}>
            {renderItem({ item })}
          </View>
        ) : (
          <Fragment key={key}>{renderItem({ item })}</Fragment>
        );
      }),
    [data, inView, isTyping, anchors, renderItem]
  );

  const rest = useMemo(
    () => ({ question, data: data.slice(inView), renderItem }),
    [question, data, inView, renderItem]
  );
  const [lastRest, setLastRest] = useState(NOTHING_YET);
  useEffect(() => {
    if (isOpening) return undefined;
    // Not a transition: FlashList crashes if a render that changed its data is interrupted.
    const timer = setTimeout(() => setLastRest(rest), REST_AFTER_MS);
    return () => clearTimeout(timer);
  }, [rest, isOpening]);
  const isCaughtUp = lastRest.question === question;
  const drawnRest = isCaughtUp ? rest : lastRest;

  const scrollTo = (offset) => list.current.scrollToOffset({ offset, animated: false });
  useEffect(() => {
    scrollTo(0);
  }, [question]);
  useImperativeHandle(ref, () => ({
    scrollToAnchor: (key) => {
      const index = drawnRest.data.findIndex((item) => item.key === key);
      if (index >= 0) list.current.scrollToIndex({ index, animated: false });
      else anchors.get(key)?.measureLayout(top.current, (x, y) => scrollTo(y));
    },
  }));

  return (
    <LongList
      ref={list}
      header={
        <View
          ref={top}
          onLayout={({ nativeEvent }) => noteTopHeight(nativeEvent.layout.height)}
          // Until they are redrawn, the last question's rows are kept off the screen.
          style={!isCaughtUp && { marginBottom: height }}>
          {header}
          {isOpening ? firstItems.slice(0, OPENING_ITEMS) : firstItems}
        </View>
      }
      data={drawnRest.data}
      renderItem={drawnRest.renderItem}
      onRefresh={onRefresh}
    />
  );
};

export default TimetableList;
