import { useState } from 'react';
import { StyleSheet } from 'react-native';

import ClockNotes from '@/components/Timetable/ClockNotes';
import OfflineTag from '@/components/Timetable/OfflineTag';
import Button from '@/components/common/Button';
import ConfirmDialog from '@/components/common/ConfirmDialog';
import SectionTitle from '@/components/common/SectionTitle';
import Touchable from '@/components/common/Touchable';
import { t } from '@/data/translate';
import { refreshKeptLists } from '@/state/actions/checks';
import { clearRecents } from '@/state/actions/recents';
import useAction from '@/state/hooks/useAction';
import useFreshness from '@/state/hooks/useFreshness';

import SearchMenu from './SearchMenu';
import SearchRow from './SearchRow';

const styles = StyleSheet.create({ target: { justifyContent: 'center' } });

/** The offline tag with the rows' age, while they can't be checked. A tap tries again. */
const NotChecked = () => {
  const { fetchedAt, isOffline } = useFreshness();
  const checkNow = useAction(refreshKeptLists);
  if (!isOffline) return null;

  return (
    <Touchable
      accessibilityHint={t('home.checkNow')}
      style={styles.target}
      onPress={() => checkNow()}>
      <OfflineTag fetchedAt={fetchedAt} />
    </Touchable>
  );
};

const ClearButton = () => {
  const clear = useAction(clearRecents);
  const [isAsking, setIsAsking] = useState(false);
  return (
    <>
      <Button label={t('home.clear.label')} onPress={() => setIsAsking(true)}>
        {t('home.clear.button')}
      </Button>
      {isAsking && (
        <ConfirmDialog
          title={t('home.clear.question')}
          text={t('home.clear.text')}
          confirmLabel={t('home.clear.confirm')}
          onConfirm={clear}
          onDismiss={() => setIsAsking(false)}
        />
      )}
    </>
  );
};

/** The pinned searches and the recent ones, each with its next bus. */
const Searches = ({ pinned, recents, showForm }) => {
  const [menuFor, setMenuFor] = useState(null);
  const card = (rows) =>
    rows.map((search, index) => (
      <SearchRow
        key={search.id}
        search={search}
        isFirst={index === 0}
        isLast={index === rows.length - 1}
        onMenu={setMenuFor}
      />
    ));

  return (
    <>
      <NotChecked />
      <ClockNotes />
      {pinned.length > 0 && <SectionTitle>{t('home.pinned')}</SectionTitle>}
      {pinned.flatMap(card)}

      {recents.length > 0 && (
        <SectionTitle action={<ClearButton />}>{t('home.recent')}</SectionTitle>
      )}
      {card(recents)}
      {menuFor && (
        <SearchMenu search={menuFor} showForm={showForm} onDismiss={() => setMenuFor(null)} />
      )}
    </>
  );
};

export default Searches;
