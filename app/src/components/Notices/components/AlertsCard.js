import { openSettings } from 'expo-linking';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useRecoilValue } from 'recoil';

import { enableAlerts } from '../../../state/actions/notices';
import { alertsState } from '../../../state/atoms';
import useAction from '../../../state/hooks/useAction';
import AnnouncedText from '../../common/AnnouncedText';
import Button from '../../common/Button';
import Card from '../../common/Card';

const styles = StyleSheet.create({ card: { gap: 10 } });

const STILL_HERE = 'Notices still appear here.';

const EXPLANATIONS = {
  off: 'Get a notification when there is an important update. Notices appear here either way.',
  denied: `Notifications are turned off for this app. ${STILL_HERE}`,
  unavailable: `Alerts are not available on this device. ${STILL_HERE}`,
  waiting: 'Alerts are allowed, and will start once the server can be reached.',
  on: "Update alerts are on. You can turn them off in the phone's settings.",
};

const AlertsCard = () => {
  const status = useRecoilValue(alertsState);
  const enable = useAction(enableAlerts);
  const [isAsking, setIsAsking] = useState(false);
  const ask = async () => {
    setIsAsking(true);
    await enable();
    setIsAsking(false);
  };

  return (
    <Card padded style={styles.card}>
      <AnnouncedText variant="small" text={EXPLANATIONS[status]} />
      {status !== 'on' && (
        <Button filled={status === 'off'} icon="bellOutline" disabled={isAsking} onPress={ask}>
          Enable update alerts
        </Button>
      )}
      {(status === 'denied' || status === 'on') && (
        <Button onPress={() => openSettings()}>Open settings</Button>
      )}
    </Card>
  );
};

export default AlertsCard;
