import { ScrollView, StyleSheet } from 'react-native';

import IconButton from '@/components/common/IconButton';
import LoadFailed from '@/components/common/LoadFailed';
import LongList from '@/components/common/LongList';
import Message from '@/components/common/Message';
import Note from '@/components/common/Note';
import Screen from '@/components/common/Screen';
import TopBar from '@/components/common/TopBar';
import { t } from '@/data/translate';

const styles = StyleSheet.create({ list: { paddingBottom: 72 } });

const NoList = ({ error, refresh }) => {
  if (!error) return <Message icon="shieldCheckOutline" title={t('common.loading')} />;
  if (error.status === 403) {
    return (
      <Message
        icon="shieldCheckOutline"
        title={t('moderation.onlyModerators')}
        text={error.message}
      />
    );
  }
  return (
    <LoadFailed title={t('moderation.needsConnection')} text={error.message} onRetry={refresh} />
  );
};

/** The screen around a list that only moderators can fetch. Children go above its `items`. */
const ModeratorList = ({ title, items, renderItem, error, isLoading, refresh, children }) => (
  <Screen
    progress={isLoading}
    bar={
      <TopBar
        title={title}
        right={<IconButton icon="refresh" label={t('moderation.refresh')} onPress={refresh} />}
      />
    }>
    {items && error?.status !== 403 ? (
      <LongList
        data={items}
        renderItem={renderItem}
        header={
          <>
            {error && (
              <Note icon="cloudOffOutline">
                {t('moderation.outOfDate', { reason: error.message })}
              </Note>
            )}
            {children}
          </>
        }
        contentContainerStyle={styles.list}
        onRefresh={refresh}
      />
    ) : (
      <ScrollView>
        <NoList error={error} refresh={refresh} />
      </ScrollView>
    )}
  </Screen>
);

export default ModeratorList;
