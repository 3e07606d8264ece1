import Button from './Button';
import Message from './Message';

/** What could not be fetched, and is not saved. Children are further ways on. */
const LoadFailed = ({ title, text, onRetry, children }) => (
  <Message icon="cloudOffOutline" title={title} text={text}>
    <Button filled onPress={onRetry}>
      Try again
    </Button>
    {children}
  </Message>
);

export default LoadFailed;
