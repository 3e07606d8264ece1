import { useRef } from 'react';

/**
 * FlashList keeps the top row in view in its place, but only while that row exists. When it goes,
 * this keeps the next row in view where it was. It gives props for the list.
 */
const useFallbackAnchor = (list) => {
  const seen = useRef({ rows: [] });

  const noteRowsInView = () => {
    // A list that is closed as it scrolls still reports the last of it.
    if (!list.current) return;
    const { props, computeVisibleIndices, getLayout } = list.current;
    const { startIndex, endIndex } = computeVisibleIndices();
    const rows = props.data.slice(startIndex, endIndex + 1).map((item, index) => ({
      key: props.keyExtractor(item),
      y: getLayout(startIndex + index).y,
    }));
    seen.current = { data: props.data, rows };
  };

  const keepPlace = () => {
    const { props, getLayout, getAbsoluteLastScrollOffset, scrollToOffset } = list.current;
    const indexOf = ({ key }) => props.data.findIndex((item) => props.keyExtractor(item) === key);
    const { rows } = seen.current;
    const survivor = rows.find((row) => indexOf(row) >= 0);
    if (!survivor || survivor === rows[0]) return;
    const shift = getLayout(indexOf(survivor)).y - survivor.y;
    scrollToOffset({ offset: getAbsoluteLastScrollOffset() + shift, animated: false });
  };

  return {
    onScroll: noteRowsInView,
    onCommitLayoutEffect: () => {
      if (!list.current) return;
      if (list.current.props.data !== seen.current.data) keepPlace();
      noteRowsInView();
    },
  };
};

export default useFallbackAnchor;
