import { ScrollView } from 'react-native';

import Button from '@/components/common/Button';
import Message from '@/components/common/Message';
import { MAX_WIDTH } from '@/styles/theme';
import themedStyles from '@/styles/themedStyles';

const useStyles = themedStyles((colors) => ({
  page: { backgroundColor: colors.background },
  middle: {
    flexGrow: 1,
    justifyContent: 'center',
    width: '100%',
    maxWidth: MAX_WIDTH,
    alignSelf: 'center',
  },
}));

/** A message and one button. It reads none of the app's state, which may be what failed. */
const ErrorScreen = ({ icon = 'alertCircleOutline', title, text, actionLabel, onAction }) => {
  const styles = useStyles();
  return (
    <ScrollView style={styles.page} contentContainerStyle={styles.middle}>
      <Message icon={icon} title={title} text={text}>
        <Button filled onPress={onAction}>
          {actionLabel}
        </Button>
      </Message>
    </ScrollView>
  );
};

export default ErrorScreen;
