import { useRef } from 'react';
import { ScrollView } from 'react-native';

import HomeBar from './components/HomeBar';
import RecentSearches from './components/RecentSearches';
import SearchForm from './components/SearchForm';
import { t } from '../../data/translate';
import UpdateBanner from '../Update/UpdateBanner';
import Note from '../common/Note';
import Screen from '../common/Screen';

const Home = () => {
  const scroller = useRef(null);
  return (
    <Screen bar={<HomeBar />}>
      <ScrollView ref={scroller}>
        <UpdateBanner isDismissible />
        <SearchForm />
        <RecentSearches showForm={() => scroller.current.scrollTo({ y: 0 })} />
        <Note caution icon="informationOutline">
          {t('about.independence')} {t('about.timings')}
        </Note>
      </ScrollView>
    </Screen>
  );
};

export default Home;
