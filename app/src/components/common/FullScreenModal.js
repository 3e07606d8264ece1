import { Modal } from 'react-native';

/** Covers a screen and leaves it as it is. `onBack` is Android's Back, and a browser's Escape. */
const FullScreenModal = ({ label, onBack, children }) => (
  <Modal statusBarTranslucent navigationBarTranslucent aria-label={label} onRequestClose={onBack}>
    {children}
  </Modal>
);

export default FullScreenModal;
