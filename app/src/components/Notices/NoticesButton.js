import { useNavigation } from '@react-navigation/native';
import { useRecoilValue } from 'recoil';

import IconButton from '@/components/common/IconButton';
import { t } from '@/data/translate';
import { noticesReadAtState, noticesState } from '@/state/atoms';

/** The bell, which is marked while the newest notice has not been seen. */
const NoticesButton = () => {
  const navigation = useNavigation();
  const [newest] = useRecoilValue(noticesState);
  const readAt = useRecoilValue(noticesReadAtState);
  const hasUnread = Boolean(newest) && newest.createdAt > readAt;
  return (
    <IconButton
      icon={hasUnread ? 'bellBadge' : 'bellOutline'}
      color={hasUnread ? 'primary' : undefined}
      label={hasUnread ? t('notices.titleUnread') : t('notices.title')}
      onPress={() => navigation.navigate('Notices')}
    />
  );
};

export default NoticesButton;
