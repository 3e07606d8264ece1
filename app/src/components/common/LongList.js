import { FlashList } from '@shopify/flash-list';
import { useMemo, useState } from 'react';

import WhileFocused from './WhileFocused';
import useFirstFew from './useFirstFew';

/** About two rows past the screen's edge. Each row drawn is paid for on every keystroke. */
const DRAW_AHEAD = 120;

/** With the header, these fill a small phone, and are shown before any others are drawn. */
const FIRST_ITEMS = 3;
const FIRST_DRAW = { initialDrawBatchSize: FIRST_ITEMS + 1 };
const NO_ANCHORING = { disabled: true };

// As an item, the header counts towards filling the screen, and fewer rows are drawn at first.
const HEADER = { key: 'header', type: 'header' };

const keyOf = (item) => item.key;
const typeOf = (item) => item.type;

/** A virtualised list of { key, type } items under a `header`. `onRefresh` may return a promise. */
const LongList = ({ header, data, renderItem, onRefresh, ...props }) => {
  const shown = useFirstFew(data, FIRST_ITEMS);
  const items = useMemo(() => [HEADER, ...shown], [shown]);
  const [isPulled, setIsPulled] = useState(false);
  const pull = async () => {
    setIsPulled(true);
    await onRefresh();
    setIsPulled(false);
  };
  return (
    <WhileFocused>
      <FlashList
        data={items}
        renderItem={(row) => (row.item === HEADER ? header : renderItem(row))}
        drawDistance={DRAW_AHEAD}
        overrideProps={FIRST_DRAW}
        keyExtractor={keyOf}
        getItemType={typeOf}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={NO_ANCHORING}
        refreshing={isPulled}
        onRefresh={onRefresh && pull}
        {...props}
      />
    </WhileFocused>
  );
};

export default LongList;
