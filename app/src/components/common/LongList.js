import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';

import WhileFocused from './WhileFocused';

/** About two rows past the screen's edge. More would be redrawn between two keystrokes. */
const DRAW_AHEAD = 120;

const NO_ANCHORING = { disabled: true };

const keyOf = (item) => item.key;
const typeOf = (item) => item.type;

/** A virtualised list of { key, type } items under a `header`. `onRefresh` may return a promise. */
const LongList = ({ header, onRefresh, ...props }) => {
  const [isPulled, setIsPulled] = useState(false);
  const pull = async () => {
    setIsPulled(true);
    await onRefresh();
    setIsPulled(false);
  };
  return (
    <WhileFocused>
      <FlashList
        ListHeaderComponent={header}
        drawDistance={DRAW_AHEAD}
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
