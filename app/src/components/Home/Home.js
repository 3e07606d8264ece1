import { createSearch } from '@local-bus-timetable/rules';
import { useRef } from 'react';
import { RefreshControl, ScrollView, StyleSheet } from 'react-native';
import { useRecoilValue } from 'recoil';

import BusiestCities from '@/components/Timetable/BusiestCities';
import { useOpenSearch } from '@/components/Timetable/useOpeners';
import UpdateBanner from '@/components/Update/UpdateBanner';
import Note from '@/components/common/Note';
import PausedWhileCovered from '@/components/common/PausedWhileCovered';
import Screen from '@/components/common/Screen';
import Text from '@/components/common/Text';
import usePull from '@/components/common/usePull';
import { t } from '@/data/translate';
import { checkHomeSearches } from '@/state/actions/checks';
import useAction from '@/state/hooks/useAction';
import { homeSectionsState } from '@/state/selectors';

import HomeBar from './components/HomeBar';
import SearchForm from './components/SearchForm';
import Searches from './components/Searches';

const BUSIEST_CITIES = 4;

const styles = StyleSheet.create({ hint: { marginHorizontal: 20, marginBottom: 12 } });

const FirstSteps = () => {
  const openSearch = useOpenSearch();
  return (
    <>
      <BusiestCities
        title={t('home.busiest')}
        count={BUSIEST_CITIES}
        onPick={(city) => openSearch(createSearch(city))}
      />
      <Text variant="small" tone="muted" style={styles.hint}>
        {t('home.hint')}
      </Text>
    </>
  );
};

const Home = () => {
  const scroller = useRef(null);
  const { pinned, recents } = useRecoilValue(homeSectionsState);
  const hasSearches = pinned.length + recents.length > 0;
  const pull = usePull(useAction(checkHomeSearches));
  return (
    <Screen bar={<HomeBar />}>
      <ScrollView ref={scroller} refreshControl={<RefreshControl {...pull} />}>
        <UpdateBanner isDismissible />
        <SearchForm />
        <PausedWhileCovered>
          {hasSearches && (
            <Searches
              pinned={pinned}
              recents={recents}
              showForm={() => scroller.current.scrollTo({ y: 0 })}
            />
          )}
        </PausedWhileCovered>
        <Note caution icon="informationOutline">
          {t('about.independence')} {t('about.timings')}
        </Note>
        {!hasSearches && <FirstSteps />}
      </ScrollView>
    </Screen>
  );
};

export default Home;
