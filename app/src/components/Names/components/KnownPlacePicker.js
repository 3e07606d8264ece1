import PlacePicker from '@/components/Picker/PlacePicker';
import FullScreenModal from '@/components/common/FullScreenModal';

const KnownPlacePicker = ({ label, onPick, onClose }) => (
  <FullScreenModal label={label} onBack={onClose}>
    <PlacePicker
      label={label}
      describeTyped={null}
      onPick={(place) => {
        onClose();
        onPick(place);
      }}
      onBack={onClose}
    />
  </FullScreenModal>
);

export default KnownPlacePicker;
