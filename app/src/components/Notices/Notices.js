import { ScrollView } from 'react-native';
import { useRecoilValue } from 'recoil';

import AlertsCard from './components/AlertsCard';
import { calendarDate } from '../../data/timeWords';
import { refreshNotices } from '../../state/actions/notices';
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
  if (isLoading) return <Message icon="bellOutline" title="Looking for notices…" />;
  if (!error) {
    return (
      <Message
        icon="bellOutline"
        title="No notices yet"
        text="Important updates will appear here."
      />
    );
  }
  return <LoadFailed title="No notices are saved" text={error.message} onRetry={refresh} />;
};

const Notices = () => {
  const notices = useRecoilValue(noticesState);
  const status = useRefresh(useAction(refreshNotices));
  const { isRequired } = useVersions();

  return (
    <Screen bar={<TopBar title="Notices" />} progress={status.isLoading}>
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
