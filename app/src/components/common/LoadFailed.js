import { t } from '@/data/translate';

import Button from './Button';
import Message from './Message';

/** What could not be fetched, and is not saved. Children are further ways on. */
const LoadFailed = ({ title, text, onRetry, children }) => (
  <Message icon="cloudOffOutline" title={title} text={text}>
    <Button filled onPress={onRetry}>
      {t('common.tryAgain')}
    </Button>
    {children}
  </Message>
);

export default LoadFailed;
