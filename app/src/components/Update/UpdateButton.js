import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import Button from '@/components/common/Button';
import FieldError from '@/components/form/FieldError';
import { t } from '@/data/translate';

import { failureText, fetchUpdate } from './store';

const styles = StyleSheet.create({
  failure: { width: '100%', paddingHorizontal: 10, paddingBottom: 12 },
});

const UpdateButton = ({ filled }) => {
  const [status, setStatus] = useState('ready');
  const update = () => {
    setStatus('fetching');
    fetchUpdate().then(
      () => setStatus('ready'),
      () => setStatus('failed')
    );
  };
  return (
    <>
      <Button filled={filled} disabled={status === 'fetching'} onPress={update}>
        {status === 'fetching' ? t('update.fetching') : t('update.now')}
      </Button>
      {status === 'failed' && (
        <View style={styles.failure}>
          <FieldError message={failureText()} />
        </View>
      )}
    </>
  );
};

export default UpdateButton;
