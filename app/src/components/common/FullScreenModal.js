import { createContext, useContext, useState } from 'react';
import { Modal } from 'react-native';

import useCloseOnBack from './useCloseOnBack';

const ORIENTATIONS = ['portrait', 'landscape'];

const CanFocus = createContext(true);

/** Android opens no keyboard for a field that takes the focus before its modal is on the screen. */
export const useCanFocus = () => useContext(CanFocus);

/** Covers a screen and leaves it as it is. `onBack` is called for Back and Escape. */
const FullScreenModal = ({ label, onBack, children, ...props }) => {
  const [isShown, setIsShown] = useState(false);
  useCloseOnBack(true, onBack);
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={ORIENTATIONS}
      aria-label={label}
      onShow={() => setIsShown(true)}
      onRequestClose={onBack}
      {...props}>
      <CanFocus value={isShown}>{children}</CanFocus>
    </Modal>
  );
};

export default FullScreenModal;
