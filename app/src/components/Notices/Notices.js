import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { ScrollView } from 'react-native';
import { useRecoilValue } from 'recoil';

import OfflineTag from '@/components/Timetable/OfflineTag';
import UpdateBanner from '@/components/Update/UpdateBanner';
import UpdateRequired from '@/components/Update/UpdateRequired';
import useVersions from '@/components/Update/useVersions';
import Card from '@/components/common/Card';
import LoadFailed from '@/components/common/LoadFailed';
import Message from '@/components/common/Message';
import Screen from '@/components/common/Screen';
import Text from '@/components/common/Text';
import TopBar from '@/components/common/TopBar';
import { calendarDate } from '@/data/timeWords';
import { t } from '@/data/translate';
import { markNoticesRead, refreshNotices } from '@/state/actions/notices';
import { noticesState } from '@/state/atoms';
import useAction from '@/state/hooks/useAction';
import useRefresh from '@/state/hooks/useRefresh';

import AlertsCard from './components/AlertsCard';

const NoNotices = ({ isLoading, error, refresh }) => {
  if (isLoading) return <Message icon="bellOutline" title={t('notices.loading')} />;
  if (!error) {
    return (
      <Message icon="bellOutline" title={t('notices.emptyTitle')} text={t('notices.emptyText')} />
    );
  }
  return <LoadFailed title={t('notices.notSaved')} text={error.message} onRetry={refresh} />;
};

const Notices = () => {
  const notices = useRecoilValue(noticesState);
  const status = useRefresh(useAction(refreshNotices));
  const { isRequired } = useVersions();
  const isFocused = useIsFocused();
  const markRead = useAction(markNoticesRead);
  useEffect(() => {
    if (isFocused) markRead();
  }, [isFocused, notices, markRead]);

  return (
    <Screen bar={<TopBar title={t('notices.title')} />} progress={status.isLoading}>
      <ScrollView>
        {status.error && notices.length > 0 && <OfflineTag />}
        {isRequired ? <UpdateRequired /> : <UpdateBanner />}
        <AlertsCard />
        {notices.length === 0 && <NoNotices {...status} />}
        {notices.map(({ id, title, body, createdAt }) => (
          <Card key={id} padded testID="notice">
            <Text role="heading" aria-level={2} variant="title">
              {title}
            </Text>
            <Text selectable>{body}</Text>
            <Text variant="small" tone="muted">
              {calendarDate(createdAt)}
            </Text>
          </Card>
        ))}
      </ScrollView>
    </Screen>
  );
};

export default Notices;
