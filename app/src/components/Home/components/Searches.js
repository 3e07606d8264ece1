import { useState } from 'react';

import ClockNotes from '@/components/Timetable/ClockNotes';
import Button from '@/components/common/Button';
import ConfirmDialog from '@/components/common/ConfirmDialog';
import SectionTitle from '@/components/common/SectionTitle';
import { t } from '@/data/translate';
import { clearRecents } from '@/state/actions/recents';
import useAction from '@/state/hooks/useAction';

import { LastChecked, NotChecked } from './Freshness';
import PinOffer from './PinOffer';
import SearchMenu from './SearchMenu';
import SearchRow from './SearchRow';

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
        key={search.isPinned ? `${search.id} ${index}` : search.id}
        search={search}
        isFirst={index === 0}
        isLast={index === rows.length - 1}
        onMenu={setMenuFor}
      />
    ));
  const recentActions = (
    <>
      {pinned.length === 0 && <LastChecked />}
      <ClearButton />
    </>
  );

  return (
    <>
      <NotChecked />
      <ClockNotes />
      {pinned.length > 0 && (
        <SectionTitle action={<LastChecked />}>{t('home.pinned')}</SectionTitle>
      )}
      {pinned.flatMap(card)}
      <PinOffer />
      {recents.length > 0 && <SectionTitle action={recentActions}>{t('home.recent')}</SectionTitle>}
      {card(recents)}
      {menuFor && (
        <SearchMenu search={menuFor} showForm={showForm} onDismiss={() => setMenuFor(null)} />
      )}
    </>
  );
};

export default Searches;
