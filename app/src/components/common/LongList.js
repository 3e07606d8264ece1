import { FlashList } from '@shopify/flash-list';
import { createContext, use, useImperativeHandle, useLayoutEffect, useRef, useState } from 'react';
import { View } from 'react-native';

import PausedWhileCovered from './PausedWhileCovered';
import useFallbackAnchor from './useFallbackAnchor';
import usePull from './usePull';

/** About two rows past the screen's edge. More would be redrawn between two keystrokes. */
const DRAW_AHEAD = 120;

// As an item, the header too can grow above the reader's row without moving it.
const HEADER = { key: 'header', type: 'header' };

const SPARE = { key: 'spare', type: 'spare' };

const haveSameKeys = (a, b) =>
  a.length === b.length && a.every(({ key }, index) => key === b[index].key);

/**
 * FlashList looks for a row that has moved far only if the count has changed, so every move changes
 * it. Nothing else may: FlashList crashes if React throws away a render that changed the count.
 */
const useItems = (data) => {
  const [last, setLast] = useState({ data, items: [HEADER, ...data] });
  if (last.data === data) return last.items;
  const items = [HEADER, ...data];
  const isSameCount = items.length === last.items.length;
  if (haveSameKeys(data, last.data) ? !isSameCount : isSameCount) items.push(SPARE);
  setLast({ data, items });
  return items;
};

const ListContext = createContext();

/** FlashList throws if a row reports its size after the list has grown shorter than its index. */
const Cell = ({ onLayout, ...props }) => {
  const list = use(ListContext);
  const isInList = () => props.index < list.current?.props.data.length;
  return <View {...props} onLayout={(event) => isInList() && onLayout(event)} />;
};

const typeOf = (item) => item.type;

/**
 * A list of { key, type } items under a `header`, which draws only those in view. The top row in
 * view stays in place when rows above it come or go. A new `resetKey` starts again at the top.
 * `onRefresh` may return a promise, and `ref` gets `scrollToKey(key)`. A `bookmarkRef` is a ref in which
 * the reader's place outlasts the list.
 */
const LongList = ({
  ref,
  data,
  renderItem,
  header,
  resetKey,
  bookmarkRef,
  onRefresh,
  ...props
}) => {
  const list = useRef(null);
  const items = useItems(data);
  useLayoutEffect(() => {
    list.current?.scrollToTop({ animated: false });
  }, [resetKey]);

  const anchor = useFallbackAnchor(list);
  const sought = useRef();
  const indexOf = ({ key }) => list.current.props.data.findIndex((item) => item.key === key);

  const scrollTo = async (place) => {
    sought.current = place;
    if (indexOf(place) > 0)
      await list.current.scrollToIndex({ index: indexOf(place), viewOffset: place.past });
    sought.current = undefined;
  };
  useImperativeHandle(ref, () => ({ scrollToKey: (key) => scrollTo({ key, past: 0 }) }));

  const returnToBookmark = () => {
    const marked = bookmarkRef?.current;
    if (marked && marked.resetKey === resetKey && list.current) scrollTo(marked);
  };

  const onScroll = ({ nativeEvent }) => {
    anchor.onScroll();
    const index = bookmarkRef && list.current?.getFirstVisibleIndex();
    if (!items[index]) return;
    const past = nativeEvent.contentOffset.y - list.current.getLayout(index).y;
    bookmarkRef.current = { resetKey, key: items[index].key, past };
  };

  // FlashList aims once, from guessed heights, and the rows above change as they are measured.
  const onLaidOut = () => {
    const row = sought.current && list.current?.getLayout(indexOf(sought.current));
    if (row) list.current.scrollToOffset({ offset: row.y + sought.current.past, animated: false });
    anchor.onCommitLayoutEffect();
  };

  const pull = usePull(onRefresh);

  return (
    <PausedWhileCovered>
      <ListContext value={list}>
        <FlashList
          ref={list}
          data={items}
          renderItem={({ item }) => {
            if (item === SPARE) return null;
            return item === HEADER ? <View>{header}</View> : renderItem({ item });
          }}
          CellRendererComponent={Cell}
          // After a reset no key is the same, so the list has no row to follow away from the top.
          keyExtractor={(item) => (item === HEADER ? item.key : `${resetKey} ${item.key}`)}
          getItemType={typeOf}
          drawDistance={DRAW_AHEAD}
          keyboardShouldPersistTaps="handled"
          {...pull}
          onScroll={onScroll}
          onLoad={returnToBookmark}
          onCommitLayoutEffect={onLaidOut}
          {...props}
        />
      </ListContext>
    </PausedWhileCovered>
  );
};

export default LongList;
