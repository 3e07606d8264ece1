import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { ScrollView } from 'react-native';
import { useRecoilValue } from 'recoil';

import AlertsCard from './components/AlertsCard';
import { calendarDate } from '../../data/timeWords';
import { t } from '../../data/translate';
import { markNoticesRead, refreshNotices } from '../../state/actions/notices';
import { noticesState } from '../../state/atoms';
import useAction from '../../state/hooks/useAction';
import useRefresh from '../../state/hooks/useRefresh';
import OfflineTag from '../Timetable/OfflineTag';
import UpdateBanner from '../Update/UpdateBanner';
import UpdateRequired from '../Update/UpdateRequired';
import useVersions from '../Update/useVersions';
import Card from '../common/Card';
import LoadFailed from '../common/LoadFailed';
import Message from '../common/Message';
import Screen from '../common/Screen';
import Text from '../common/Text';
import TopBar from '../common/TopBar';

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
