import { useState } from 'react';

import { fetchUpdate } from './store';
import Button from '../common/Button';
import FieldError from '../form/FieldError';

const UpdateButton = ({ filled }) => {
  const [hasFailed, setHasFailed] = useState(false);
  return (
    <>
      <Button filled={filled} onPress={() => fetchUpdate().catch(() => setHasFailed(true))}>
        Update now
      </Button>
      <FieldError
        message={hasFailed && "The store won't open. Update the app from where you installed it."}
      />
    </>
  );
};

export default UpdateButton;
