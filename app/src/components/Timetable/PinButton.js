import { useRecoilValue } from 'recoil';

import IconButton from '@/components/common/IconButton';
import { t } from '@/data/translate';
import { isPinnedIn, pinSearch, unpinSearch } from '@/state/actions/pins';
import { recentSearchesState } from '@/state/atoms';
import useAction from '@/state/hooks/useAction';

const PinButton = ({ search }) => {
  const isPinned = isPinnedIn(useRecoilValue(recentSearchesState), search);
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
