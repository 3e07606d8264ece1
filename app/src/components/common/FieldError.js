import Text from './Text';

const FieldError = ({ message }) =>
  message ? (
    <Text role="alert" variant="strong" tone="accent">
      {message}
    </Text>
  ) : null;

export default FieldError;
