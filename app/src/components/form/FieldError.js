import AnnouncedText from '@/components/common/AnnouncedText';
import { problemText } from '@/data/translate';

const FieldError = ({ message }) =>
  message ? (
    <AnnouncedText role="alert" variant="strong" tone="accent" text={problemText(message)} />
  ) : null;

export default FieldError;
