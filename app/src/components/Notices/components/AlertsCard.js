import { openSettings } from 'expo-linking';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useRecoilValue } from 'recoil';

import AnnouncedText from '@/components/common/AnnouncedText';
import Button from '@/components/common/Button';
import Card from '@/components/common/Card';
import { t } from '@/data/translate';
import { enableAlerts } from '@/state/actions/alerts';
import { alertsState } from '@/state/atoms';
import useAction from '@/state/hooks/useAction';

const styles = StyleSheet.create({ card: { gap: 10 } });

const AlertsCard = () => {
  const status = useRecoilValue(alertsState);
  const enable = useAction(enableAlerts);
  const [isAsking, setIsAsking] = useState(false);
  const ask = async () => {
    setIsAsking(true);
    await enable();
    setIsAsking(false);
  };
  const action = status === 'waiting' ? t('common.tryAgain') : t('notices.enable');

  return (
    <Card padded style={styles.card}>
      <AnnouncedText variant="small" text={t(`notices.alerts.${status}`)} />
      {status !== 'on' && (
        <Button filled={status === 'off'} icon="bellOutline" disabled={isAsking} onPress={ask}>
          {isAsking ? t('notices.enabling') : action}
        </Button>
      )}
      {(status === 'denied' || status === 'on') && (
        <Button onPress={() => openSettings()}>{t('notices.openSettings')}</Button>
      )}
    </Card>
  );
};

export default AlertsCard;
