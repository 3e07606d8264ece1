import LoadFailed from '@/components/common/LoadFailed';
import Message from '@/components/common/Message';
import { t } from '@/data/translate';

/** Why there is no route to show. */
const Missing = ({ isLoading, isGone, error, refresh }) => {
  if (isLoading) return <Message icon="bus" title={t('detail.looking')} />;
  if (isGone || !error) {
    return <Message icon="bus" title={t('detail.gone')} text={t('detail.goneText')} />;
  }
  return <LoadFailed title={t('detail.notSaved')} text={error.message} onRetry={refresh} />;
};

export default Missing;
