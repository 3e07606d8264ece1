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

/** The screen around a list that only moderators can fetch. */
const ModeratorList = ({
  title,
  menu,
  chips,
  items,
  empty,
  error,
  isLoading,
  refresh,
  ...list
}) => {
  const isShown = items && error?.status !== 403;
  const refreshButton = (
    <IconButton icon="refresh" label={t('moderation.refresh')} onPress={refresh} />
  );
  return (
    <Screen
      progress={isLoading}
      bar={<TopBar title={title} right={isShown && (menu ?? refreshButton)} />}>
      {isShown ? (
        <>
          {chips}
          {error && (
            <Note icon="cloudOffOutline">
              {t('moderation.outOfDate', { reason: error.message })}
            </Note>
          )}
          <LongList
            {...list}
            data={items}
            header={items.length === 0 && empty}
            contentContainerStyle={styles.list}
            onRefresh={refresh}
          />
        </>
      ) : (
        <ScrollView>
          <NoList error={error} refresh={refresh} />
        </ScrollView>
      )}
    </Screen>
  );
};

export default ModeratorList;
