import { useSetRecoilState } from 'recoil';

import { useOpenSearch } from '@/components/Timetable/useOpeners';
import MenuDialog from '@/components/common/MenuDialog';
import { t } from '@/data/translate';
import { searchTitle } from '@/data/words';
import { pinSearch, unpinSearch } from '@/state/actions/pins';
import { removeRecent } from '@/state/actions/recents';
import { searchFormState } from '@/state/atoms';
import useAction from '@/state/hooks/useAction';

const SearchMenu = ({ search, showForm, onDismiss }) => {
  const { id, from, to, isPinned } = search;
  const setForm = useSetRecoilState(searchFormState);
  const openSearch = useOpenSearch();
  const togglePin = useAction(isPinned ? unpinSearch : pinSearch);
  const remove = useAction(removeRecent);
  const changeInForm = () => {
    setForm({ from, to });
    showForm();
  };
  const option = (title, icon, onPress) => ({ title, icon, onPress });
  return (
    <MenuDialog
      title={searchTitle(search)}
      onDismiss={onDismiss}
      options={[
        isPinned
          ? option(t('home.options.unpin'), 'pinOffOutline', () => togglePin(search))
          : option(t('home.options.pin'), 'pinOutline', () => togglePin(search)),
        to &&
          !isPinned &&
          option(t('home.options.back'), 'swapHorizontal', () =>
            openSearch({ from: to, to: from })
          ),
        option(t('home.options.change'), 'pencilOutline', changeInForm),
        !isPinned && option(t('home.options.remove'), 'deleteOutline', () => remove(id)),
      ]}
    />
  );
};

export default SearchMenu;
