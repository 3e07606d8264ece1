import AnnouncedText from '../common/AnnouncedText';

const FieldError = ({ message }) =>
  message ? <AnnouncedText role="alert" variant="strong" tone="accent" text={message} /> : null;

export default FieldError;
