import { useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useRecoilValue, useSetRecoilState } from 'recoil';

import RecentRow from './RecentRow';
import { searchTitle } from '../../../data/words';
import { screenFor } from '../../../links';
import { clearRecents, removeRecent } from '../../../state/actions/recents';
import { nowState, recentSearchesState, searchFormState } from '../../../state/atoms';
import useAction from '../../../state/hooks/useAction';
import IndiaTimeNote from '../../Timetable/IndiaTimeNote';
import { useOpenSearch } from '../../Timetable/useOpeners';
import Button from '../../common/Button';
import ConfirmDialog from '../../common/ConfirmDialog';
import MenuDialog from '../../common/MenuDialog';
import PausedWhileCovered from '../../common/PausedWhileCovered';
import SectionTitle from '../../common/SectionTitle';
import Text from '../../common/Text';

const styles = StyleSheet.create({
  aside: { marginHorizontal: 20, marginBottom: 12 },
  hint: { marginTop: 8 },
});

const RecentSearches = ({ showForm }) => {
  const recents = useRecoilValue(recentSearchesState);
  const now = useRecoilValue(nowState);
  const setForm = useSetRecoilState(searchFormState);
  const openSearch = useOpenSearch();
  const navigation = useNavigation();
  // It is already on the list, and its screen moves it to the top once the buses are drawn.
  const reopen = useCallback((recent) => navigation.push(...screenFor(recent)), [navigation]);
  const remove = useAction(removeRecent);
  const clear = useAction(clearRecents);
  const [menuFor, setMenuFor] = useState(null);
  const [isClearing, setIsClearing] = useState(false);

  if (recents.length === 0) {
    return (
      <Text variant="small" tone="muted" style={[styles.aside, styles.hint]}>
        Your searches will stay here, each with its next bus, even offline.
      </Text>
    );
  }

  const changeInForm = ({ from, to }) => {
    setForm({ from, to });
    showForm();
  };

  return (
    <>
      <SectionTitle
        action={
          <Button label="Clear recent searches" onPress={() => setIsClearing(true)}>
            Clear
          </Button>
        }>
        Recent searches
      </SectionTitle>
      <IndiaTimeNote />
      <PausedWhileCovered>
        {recents.map((recent, index) => (
          <RecentRow
            key={recent.id}
            recent={recent}
            now={now}
            isFirst={index === 0}
            isLast={index === recents.length - 1}
            onOpen={reopen}
            onMenu={setMenuFor}
          />
        ))}
      </PausedWhileCovered>

      {menuFor && (
        <MenuDialog
          title={searchTitle(menuFor)}
          onDismiss={() => setMenuFor(null)}
          options={[
            menuFor.to && {
              title: 'Return trip',
              icon: 'swapHorizontal',
              onPress: () => openSearch({ from: menuFor.to, to: menuFor.from }),
            },
            {
              title: 'Change this search',
              icon: 'pencilOutline',
              onPress: () => changeInForm(menuFor),
            },
            { title: 'Remove', icon: 'deleteOutline', onPress: () => remove(menuFor.id) },
          ]}
        />
      )}
      {isClearing && (
        <ConfirmDialog
          title="Clear recent searches?"
          text="Saved buses and your contributions stay on this phone."
          confirmLabel="Clear all"
          onConfirm={clear}
          onDismiss={() => setIsClearing(false)}
        />
      )}
    </>
  );
};

export default RecentSearches;
