import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import Button from '@/components/common/Button';
import FieldError from '@/components/form/FieldError';
import { t } from '@/data/translate';

import fetchUpdate from './fetchUpdate';

const styles = StyleSheet.create({
  failure: { width: '100%', paddingHorizontal: 10, paddingBottom: 12 },
});

const UpdateButton = ({ filled }) => {
  const [{ isFetching, problem }, setStatus] = useState({});
  const update = async () => {
    setStatus({ isFetching: true });
    setStatus({ problem: await fetchUpdate() });
  };
  return (
    <>
      <Button filled={filled} disabled={isFetching} onPress={update}>
        {isFetching ? t('update.fetching') : t('update.now')}
      </Button>
      {problem && (
        <View style={styles.failure}>
          <FieldError message={problem} />
        </View>
      )}
    </>
  );
};

export default UpdateButton;
