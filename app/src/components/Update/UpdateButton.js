import { useState } from 'react';

import { failureText, fetchUpdate } from './store';
import { t } from '../../data/translate';
import Button from '../common/Button';
import FieldError from '../form/FieldError';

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
      <FieldError message={status === 'failed' && failureText()} />
    </>
  );
};

export default UpdateButton;
