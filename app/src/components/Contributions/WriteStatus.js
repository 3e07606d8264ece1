import { useState } from 'react';
import { View } from 'react-native';

import Button from '@/components/common/Button';
import ButtonRow from '@/components/common/ButtonRow';
import ConfirmDialog from '@/components/common/ConfirmDialog';
import Icon from '@/components/common/Icon';
import Text from '@/components/common/Text';
import { subjectText, writeText } from '@/data/contributionWords';
import { refusalText, t } from '@/data/translate';
import { discardWrite } from '@/state/actions/contributions';
import { sendNow } from '@/state/actions/outbox';
import useAction from '@/state/hooks/useAction';
import useWriteProgress from '@/state/hooks/useWriteProgress';
import themedStyles from '@/styles/themedStyles';

const useStyles = themedStyles((colors) => ({
  strip: { backgroundColor: colors.cautionContainer },
  row: { flexDirection: 'row', gap: 8, paddingHorizontal: 12, paddingVertical: 8 },
  words: { flex: 1 },
}));

const describe = (write, { hasFailed, canSend, maxAttempts }) => {
  if (write.refusal) {
    return {
      title: t(
        write.action === 'delete' ? 'contributions.notDeleted' : 'contributions.notAccepted'
      ),
      text: refusalText(write.refusal),
      retry: canSend && t('contributions.sendAgain'),
    };
  }
  if (hasFailed) {
    return {
      title: t('contributions.uploadFailed'),
      text: t('contributions.gaveUp', { tries: maxAttempts }),
      retry: t('contributions.retry'),
    };
  }
  return {
    title: t('bus.status.waiting'),
    text: t('contributions.saved'),
    retry: canSend && t('contributions.sendNow'),
  };
};

/** Where a write stands that the server has not accepted: waiting, failed or refused. */
const WriteStatus = ({ write, onEdit }) => {
  const styles = useStyles();
  const sendAgain = useAction(sendNow);
  const discard = useAction(discardWrite);
  const [isDiscarding, setIsDiscarding] = useState(false);
  const { isStuck, ...progress } = useWriteProgress(write);
  const { title, text, retry } = describe(write, progress);
  // It holds nothing that she typed, and "Discard" would seem to mean the route.
  const isRefusedDelete = write.action === 'delete' && write.refusal;

  return (
    <View style={styles.strip}>
      <View aria-live="polite" style={styles.row}>
        <Icon
          name={isStuck ? 'alertCircleOutline' : 'cloudUploadOutline'}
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
      <ButtonRow>
        {isRefusedDelete && <Button onPress={() => discard(write)}>{t('common.dismiss')}</Button>}
        {isStuck && !isRefusedDelete && (
          <Button onPress={() => setIsDiscarding(true)}>{t('common.discard')}</Button>
        )}
        {onEdit && <Button onPress={onEdit}>{t('contributions.edit')}</Button>}
        {retry && <Button onPress={() => sendAgain(write)}>{retry}</Button>}
      </ButtonRow>
      {isDiscarding && (
        <ConfirmDialog
          title={writeText(write, 'discard')}
          text={subjectText(write.subject)}
          confirmLabel={t('contributions.discardConfirm')}
          onConfirm={() => discard(write)}
          onDismiss={() => setIsDiscarding(false)}
        />
      )}
    </View>
  );
};

export default WriteStatus;
