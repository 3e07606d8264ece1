import { Modal } from 'react-native';

const ORIENTATIONS = ['portrait', 'landscape'];

/** Covers a screen and leaves it as it is. `onBack` is Android's Back, and a browser's Escape. */
const FullScreenModal = ({ label, onBack, ...props }) => (
  <Modal
    statusBarTranslucent
    navigationBarTranslucent
    supportedOrientations={ORIENTATIONS}
    aria-label={label}
    onRequestClose={onBack}
    {...props}
  />
);

export default FullScreenModal;
