import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';

import WhileFocused from './WhileFocused';

/** About two rows past the screen's edge. Each row drawn is paid for on every keystroke. */
const DRAW_AHEAD = 120;

const keyOf = (item) => item.key;
const typeOf = (item) => item.type;
const NO_ANCHORING = { disabled: true };

/** A virtualised list of { key, type } items. `onRefresh` may return a promise. */
const LongList = ({ onRefresh, ...props }) => {
  const [isPulled, setIsPulled] = useState(false);
  const pull = async () => {
    setIsPulled(true);
    await onRefresh();
    setIsPulled(false);
  };
  return (
    <WhileFocused>
      <FlashList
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
