import { useState } from 'react';
import { View } from 'react-native';

import { writeName } from '../../../data/contributionWords';
import { discardWrite } from '../../../state/actions/contributions';
import { retryWrite } from '../../../state/actions/outbox';
import useAction from '../../../state/hooks/useAction';
import { hasFailed, MAX_ATTEMPTS } from '../../../state/utilities/outbox/queue';
import themedStyles from '../../../styles/themedStyles';
import Button from '../../common/Button';
import ButtonRow from '../../common/ButtonRow';
import ConfirmDialog from '../../common/ConfirmDialog';
import Icon from '../../common/Icon';
import Text from '../../common/Text';

const useStyles = themedStyles((colors) => ({
  strip: { backgroundColor: colors.cautionContainer },
  row: { flexDirection: 'row', gap: 8, paddingHorizontal: 12, paddingVertical: 8 },
  words: { flex: 1 },
}));

const describe = (write) => {
  const name = `Your ${writeName(write)}`;
  if (write.refusal) return { title: 'Not accepted', text: write.refusal, retry: 'Send again' };
  if (hasFailed(write)) {
    const text = `${name} did not get through in ${MAX_ATTEMPTS} tries. It is still on this phone.`;
    return { title: 'Upload failed', text, retry: 'Retry' };
  }
  return { title: 'Waiting to upload', text: `${name} is saved on this phone.` };
};

/** Where a write stands that the server has not accepted: waiting, failed or refused. */
const WriteStatus = ({ write }) => {
  const styles = useStyles();
  const sendAgain = useAction(retryWrite);
  const discard = useAction(discardWrite);
  const [isDiscarding, setIsDiscarding] = useState(false);
  const { title, text, retry } = describe(write);

  return (
    <View style={styles.strip}>
      <View aria-live="polite" style={styles.row}>
        <Icon
          name={retry ? 'alertCircleOutline' : 'cloudUploadOutline'}
          size={20}
          color="caution"
        />
        <View style={styles.words}>
          <Text variant="strong" tone="caution">
            {title}
          </Text>
          <Text variant="small">{text}</Text>
        </View>
      </View>
      {retry && (
        <ButtonRow>
          <Button onPress={() => setIsDiscarding(true)}>Discard</Button>
          <Button onPress={() => sendAgain(write.id)}>{retry}</Button>
        </ButtonRow>
      )}
      {isDiscarding && (
        <ConfirmDialog
          title={`Discard your ${writeName(write)}?`}
          text={write.subject}
          confirmLabel="Yes, discard"
          onConfirm={() => discard(write)}
          onDismiss={() => setIsDiscarding(false)}
        />
      )}
    </View>
  );
};

export default WriteStatus;
