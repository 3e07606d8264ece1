import { useState } from 'react';

import { fetchUpdate } from './store';
import { t } from '../../data/translate';
import Button from '../common/Button';
import FieldError from '../form/FieldError';

const UpdateButton = ({ filled }) => {
  const [hasFailed, setHasFailed] = useState(false);
  return (
    <>
      <Button filled={filled} onPress={() => fetchUpdate().catch(() => setHasFailed(true))}>
        {t('update.now')}
      </Button>
      <FieldError message={hasFailed && t('update.storeFailed')} />
    </>
  );
};

export default UpdateButton;
