import { useRecoilValue } from 'recoil';

import { t } from '../../data/translate';
import { pinSearch, unpinSearch } from '../../state/actions/pins';
import { recentSearchesState } from '../../state/atoms';
import useAction from '../../state/hooks/useAction';
import { findPinned } from '../../state/utilities/recentList';
import IconButton from '../common/IconButton';

const PinButton = ({ search }) => {
  const isPinned = Boolean(findPinned(useRecoilValue(recentSearchesState), search));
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
