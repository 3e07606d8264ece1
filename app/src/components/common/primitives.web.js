// What rows are built of, as plain elements. react-native-web readies each of its own for gestures
// and measuring, at several times the cost. These take only styles, roles, `aria-` and `testID`.

import { useState } from 'react';
import { StyleSheet } from 'react-native';

// A `$raw` style becomes one class, which any other style overrides.
const styles = StyleSheet.create({
  box$raw: {
    display: 'flex',
    flexDirection: 'column',
    flexShrink: 0,
    alignItems: 'stretch',
    alignContent: 'flex-start',
    boxSizing: 'border-box',
    minWidth: 0,
    minHeight: 0,
    padding: 0,
    border: '0 solid',
    backgroundColor: 'transparent',
  },
  words$raw: {
    boxSizing: 'border-box',
    font: '14px System',
    textAlign: 'start',
    whiteSpace: 'pre-wrap',
    wordWrap: 'break-word',
  },
  tappable: { cursor: 'pointer', touchAction: 'manipulation' },
});

const attributes = (base, { style, testID, ...rest }) => {
  const [className, inline] = StyleSheet([base, style]);
  return { ...rest, className, style: inline, 'data-testid': testID };
};

export const View = (props) => <div {...attributes(styles.box$raw, props)} />;

export const Text = ({ selectable, allowFontScaling, maxFontSizeMultiplier, ...props }) => (
  <span dir="auto" {...attributes(styles.words$raw, props)} />
);

export const Pressable = ({ style, onPress, accessibilityState, ...props }) => {
  const [pressed, setPressed] = useState(false);
  const release = () => setPressed(false);
  return (
    <button
      type="button"
      onClick={onPress}
      onPointerDown={() => setPressed(true)}
      onKeyDown={({ key }) => setPressed(key === ' ')}
      onKeyUp={release}
      onBlur={release}
      onPointerUp={release}
      onPointerLeave={release}
      {...attributes([styles.box$raw, styles.tappable], { ...props, style: style({ pressed }) })}
    />
  );
};
