import IconButton from '@/components/common/IconButton';
import { t } from '@/data/translate';
import { pinSearch, unpinSearch } from '@/state/actions/pins';
import useAction from '@/state/hooks/useAction';
import useIsPinned from '@/state/hooks/useIsPinned';

const PinButton = ({ search }) => {
  const isPinned = useIsPinned(search);
  const toggle = useAction(isPinned ? unpinSearch : pinSearch);
  return (
    <IconButton
      icon={isPinned ? 'pin' : 'pinOutline'}
      color={isPinned ? 'primary' : 'onSurface'}
      label={isPinned ? t('home.pin.unpin') : t('home.pin.label')}
      onPress={() => toggle(search)}
    />
  );
};

export default PinButton;
