import Message from '@/components/common/Message';
import { t } from '@/data/translate';

import UpdateButton from './UpdateButton';
import useVersions from './useVersions';

const UpdateRequired = () => {
  const { installed, latest } = useVersions();
  return (
    <Message
      icon="update"
      title={t('update.required')}
      text={t('update.tooOld', { installed, latest })}>
      <UpdateButton filled />
    </Message>
  );
};

export default UpdateRequired;
