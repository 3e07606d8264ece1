import { FlashList } from '@shopify/flash-list';
import { useImperativeHandle, useLayoutEffect, useMemo, useRef, useState } from 'react';
import { View } from 'react-native';

import PausedWhileCovered from './PausedWhileCovered';
import useFallbackAnchor from './useFallbackAnchor';

/** About two rows past the screen's edge. More would be redrawn between two keystrokes. */
const DRAW_AHEAD = 120;

// As an item, the header too can grow above the reader's row without moving it.
const HEADER = { key: 'header', type: 'header' };

const typeOf = (item) => item.type;

/**
 * A list of { key, type } items under a `header`, which draws only those in view. The top row in
 * view stays in place when rows above it come or go. A new `resetKey` starts again at the top.
 * `onRefresh` may return a promise, and `ref` gets `scrollToKey(key)`.
 */
const LongList = ({ ref, data, renderItem, header, resetKey, onRefresh, ...props }) => {
  const list = useRef(null);
  const items = useMemo(() => [HEADER, ...data], [data]);
  useLayoutEffect(() => {
    list.current?.scrollToTop({ animated: false });
  }, [resetKey]);

  const anchor = useFallbackAnchor(list);
  const keySought = useRef();
  const indexSought = () =>
    list.current.props.data.findIndex(({ key }) => key === keySought.current);
  useImperativeHandle(ref, () => ({
    scrollToKey: async (key) => {
      keySought.current = key;
      await list.current.scrollToIndex({ index: indexSought() });
      keySought.current = undefined;
    },
  }));
  // FlashList aims once, from guessed heights, and the rows above change as they are measured.
  const onLaidOut = () => {
    const row = keySought.current && list.current?.getLayout(indexSought());
    if (row) list.current.scrollToOffset({ offset: row.y, animated: false });
    anchor.onCommitLayoutEffect();
  };

  const [isPulled, setIsPulled] = useState(false);
  const pull = async () => {
    setIsPulled(true);
    await onRefresh();
    setIsPulled(false);
  };

  return (
    <PausedWhileCovered>
      <FlashList
        ref={list}
        data={items}
        renderItem={({ item }) => (item === HEADER ? <View>{header}</View> : renderItem({ item }))}
        // After a reset no key is the same, so the list has no row to follow away from the top.
        keyExtractor={(item) => (item === HEADER ? item.key : `${resetKey} ${item.key}`)}
        getItemType={typeOf}
        drawDistance={DRAW_AHEAD}
        keyboardShouldPersistTaps="handled"
        refreshing={isPulled}
        onRefresh={onRefresh && pull}
        onScroll={anchor.onScroll}
        onCommitLayoutEffect={onLaidOut}
        {...props}
      />
    </PausedWhileCovered>
  );
};

export default LongList;
