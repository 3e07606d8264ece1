import { useIsFocused } from '@react-navigation/native';
import { memo } from 'react';

const Paused = memo(
  function Paused({ children }) {
    return children;
  },
  (before, { isFocused }) => !isFocused
);

/** Doesn't redraw its children while another screen covers them, so that screen stays quick. */
const PausedWhileCovered = ({ children }) => <Paused isFocused={useIsFocused()}>{children}</Paused>;

export default PausedWhileCovered;
