import { useMemo } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import CaseCard from './components/CaseCard';
import queueItems from './components/queueItems';
import useRefresh from '../../state/hooks/useRefresh';
import fetchQueue from '../../state/utilities/request/fetchQueue';
import Card from '../common/Card';
import Icon from '../common/Icon';
import IconButton from '../common/IconButton';
import ListRow from '../common/ListRow';
import LoadFailed from '../common/LoadFailed';
import LongList from '../common/LongList';
import Message from '../common/Message';
import Note from '../common/Note';
import Screen from '../common/Screen';
import SectionTitle from '../common/SectionTitle';
import TopBar from '../common/TopBar';

const styles = StyleSheet.create({ list: { paddingBottom: 72 } });

const loadQueue = async () => (await fetchQueue()).reply;

const NoQueue = ({ error, refresh }) => {
  if (!error) return <Message icon="shieldCheckOutline" title="Loading the queue…" />;
  if (error.status === 403)
    return <Message icon="shieldCheckOutline" title="For moderators only" text={error.message} />;
  return <LoadFailed title="The queue needs a connection" text={error.message} onRetry={refresh} />;
};

/** It holds riders' notes, so it is never saved on the phone. */
const ModeratorQueue = ({ navigation }) => {
  const { reply, error, isLoading, refresh } = useRefresh(loadQueue);
  const items = useMemo(() => reply && queueItems(reply), [reply]);

  const renderItem = ({ item: { type, key, title, ...item } }) =>
    type === 'title' ? (
      <SectionTitle>{title}</SectionTitle>
    ) : (
      <CaseCard key={key} {...item} onChange={refresh} />
    );

  const header = (
    <>
      {error && <Note icon="cloudOffOutline">This may be out of date. {error.message}</Note>}
      <Card>
        <ListRow
          left={<Icon name="bellOutline" />}
          title="Post an announcement"
          right={<Icon name="chevronRight" color="onSurfaceVariant" />}
          onPress={() => navigation.navigate('Announce')}
        />
      </Card>
      {items?.length === 0 && (
        <Message
          icon="checkCircleOutline"
          title="Nothing needs a moderator"
          text="Reports, hidden routes and scores below zero will appear here."
        />
      )}
    </>
  );

  return (
    <Screen
      progress={isLoading}
      bar={
        <TopBar
          title="Moderator queue"
          right={<IconButton icon="refresh" label="Refresh" onPress={refresh} />}
        />
      }>
      {items && error?.status !== 403 ? (
        <LongList
          data={items}
          renderItem={renderItem}
          header={header}
          contentContainerStyle={styles.list}
          onRefresh={refresh}
        />
      ) : (
        <ScrollView>
          <NoQueue error={error} refresh={refresh} />
        </ScrollView>
      )}
    </Screen>
  );
};

export default ModeratorQueue;
