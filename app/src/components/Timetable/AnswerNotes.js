import IndiaTimeNote from './IndiaTimeNote';
import OfflineTag from './OfflineTag';
import Note from '../common/Note';

/** How far to trust the buses on show. `partial` words an answer that may be missing some. */
const AnswerNotes = ({ answer, partial }) => (
  <>
    {answer.isOffline && <OfflineTag fetchedAt={answer.fetchedAt} />}
    {!answer.isWhole && <Note icon="alertCircleOutline">{partial}</Note>}
    {answer.isWhole && !answer.isStored && (
      <Note icon="alertCircleOutline">Too many to save: only some of these will work offline</Note>
    )}
    <IndiaTimeNote />
  </>
);

export default AnswerNotes;
