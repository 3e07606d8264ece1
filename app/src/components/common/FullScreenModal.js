import { Modal } from 'react-native';

import useCloseOnBack from './useCloseOnBack';

const ORIENTATIONS = ['portrait', 'landscape'];

/** Covers a screen and leaves it as it is. `onBack` is called for Back and Escape. */
const FullScreenModal = ({ label, onBack, ...props }) => {
  useCloseOnBack(true, onBack);
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={ORIENTATIONS}
      aria-label={label}
      onRequestClose={onBack}
      {...props}
    />
  );
};

export default FullScreenModal;
