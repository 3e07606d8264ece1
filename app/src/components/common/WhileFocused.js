import { useIsFocused } from '@react-navigation/native';
import { memo } from 'react';

const Held = memo(
  function Held({ children }) {
    return children;
  },
  (before, { isFocused }) => !isFocused
);

/** Leaves its children as they are while another screen covers them, and has the phone to itself. */
const WhileFocused = ({ children }) => <Held isFocused={useIsFocused()}>{children}</Held>;

export default WhileFocused;
