import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useReducer, useRef, useState } from 'react';
import { RefreshControl, ScrollView } from 'react-native';
import { useRecoilValue } from 'recoil';

import WithReportSheet from '@/components/Report/WithReportSheet';
import UpdateBanner from '@/components/Update/UpdateBanner';
import Card from '@/components/common/Card';
import Icon from '@/components/common/Icon';
import ListRow from '@/components/common/ListRow';
import Note from '@/components/common/Note';
import PausedWhileCovered from '@/components/common/PausedWhileCovered';
import Screen from '@/components/common/Screen';
import usePull from '@/components/common/usePull';
import { t } from '@/data/translate';
import { refreshKeptLists } from '@/state/actions/checks';
import useAction from '@/state/hooks/useAction';
import { homeSectionsState, unreadNoticeState } from '@/state/selectors';

import FirstSteps from './components/FirstSteps';
import HomeBar from './components/HomeBar';
import Question from './components/Question';
import SearchForm from './components/SearchForm';
import Searches from './components/Searches';

const UnreadNotice = () => {
  const navigation = useNavigation();
  const notice = useRecoilValue(unreadNoticeState);
  if (!notice) return null;

  return (
    <Card>
      <ListRow
        left={<Icon name="bellBadge" color="primary" />}
        title={notice.title}
        titleVariant="strong"
        onPress={() => navigation.navigate('Notices')}
      />
    </Card>
  );
};

const Home = () => {
  const scroller = useRef(null);
  const isFocused = useIsFocused();
  const { pinned, recents } = useRecoilValue(homeSectionsState);
  const hasSearches = pinned.length + recents.length > 0;
  const pull = usePull(useAction(refreshKeptLists));
  const [report, setReport] = useState(null);

  // Not from the menu's own press: as the menu closes, the focus returns to its row, and scrolls there.
  const [formShowings, showForm] = useReducer((count) => count + 1, 0);
  useEffect(() => {
    if (formShowings > 0) scroller.current.scrollTo({ y: 0, animated: false });
  }, [formShowings]);

  return (
    <WithReportSheet report={report} onClose={() => setReport(null)}>
      <Screen bar={<HomeBar />}>
        <ScrollView ref={scroller} refreshControl={<RefreshControl {...pull} />}>
          <UpdateBanner isDismissible />
          <UnreadNotice />
          <SearchForm />
          <PausedWhileCovered>
            {hasSearches && <Searches pinned={pinned} recents={recents} showForm={showForm} />}
          </PausedWhileCovered>
          {!hasSearches && isFocused && <FirstSteps />}
          <Question onReport={setReport} />
          <Note caution icon="informationOutline">
            {t('home.disclaimer')}
          </Note>
        </ScrollView>
      </Screen>
    </WithReportSheet>
  );
};

export default Home;
