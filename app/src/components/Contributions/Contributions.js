import { useMemo } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useRecoilValue } from 'recoil';

import ReportWords from './components/ReportWords';
import RouteActions from './components/RouteActions';
import RouteRow from './components/RouteRow';
import WriteStatus from './components/WriteStatus';
import contributionItems from './components/contributionItems';
import { refreshContributions } from '../../state/actions/contributions';
import {
  savedTimetableState,
  outboxState,
  ownReportsState,
  ownRoutesState,
} from '../../state/atoms';
import useAction from '../../state/hooks/useAction';
import useRefresh from '../../state/hooks/useRefresh';
import OfflineTag from '../Timetable/OfflineTag';
import Button from '../common/Button';
import Card from '../common/Card';
import IconButton from '../common/IconButton';
import LongList from '../common/LongList';
import Message from '../common/Message';
import Screen from '../common/Screen';
import SectionTitle from '../common/SectionTitle';
import TopBar from '../common/TopBar';

const styles = StyleSheet.create({ list: { paddingBottom: 72 } });

const renderItem = ({ item: { type, key, ...item } }) =>
  type === 'title' ? (
    <SectionTitle>{item.title}</SectionTitle>
  ) : (
    // The key keeps an open question from passing to another item when the list reuses the row.
    <Card key={key} testID="contribution">
      {type === 'route' ? <RouteRow {...item} /> : <ReportWords {...item} />}
      {item.write && <WriteStatus write={item.write} />}
      {type === 'route' && <RouteActions {...item} />}
    </Card>
  );

const Contributions = ({ navigation }) => {
  const ownRoutes = useRecoilValue(ownRoutesState);
  const ownReports = useRecoilValue(ownReportsState);
  const outbox = useRecoilValue(outboxState);
  const timetable = useRecoilValue(savedTimetableState);
  const { isLoading, error, refresh } = useRefresh(useAction(refreshContributions));
  const items = useMemo(
    () => contributionItems({ ownRoutes, ownReports, outbox, timetable }),
    [ownRoutes, ownReports, outbox, timetable]
  );
  const addRoute = () => navigation.navigate('RouteForm');

  return (
    <Screen
      progress={isLoading}
      bar={
        <TopBar
          title="My contributions"
          right={<IconButton icon="plus" label="Add a route" onPress={addRoute} />}
        />
      }>
      {error && <OfflineTag />}
      {items.length > 0 ? (
        <LongList
          data={items}
          renderItem={renderItem}
          contentContainerStyle={styles.list}
          onRefresh={refresh}
        />
      ) : (
        <ScrollView>
          <Message
            icon="playlistEdit"
            title="Nothing here yet"
            text="The routes that you add and the reports that you send will be listed here.">
            <Button filled icon="plus" onPress={addRoute}>
              Add your first route
            </Button>
          </Message>
        </ScrollView>
      )}
    </Screen>
  );
};

export default Contributions;
