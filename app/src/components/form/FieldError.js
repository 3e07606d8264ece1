import { problemText } from '../../data/translate';
import AnnouncedText from '../common/AnnouncedText';

const FieldError = ({ message }) =>
  message ? (
    <AnnouncedText role="alert" variant="strong" tone="accent" text={problemText(message)} />
  ) : null;

export default FieldError;
