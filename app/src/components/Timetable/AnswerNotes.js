import { useRecoilValue } from 'recoil';

import Note from '@/components/common/Note';
import { t } from '@/data/translate';
import { isStorageFullState } from '@/state/selectors';

import ClockNotes from './ClockNotes';
import OfflineTag from './OfflineTag';

/** How far to trust the buses on show. `partial` words an answer that may be missing some. */
const AnswerNotes = ({ answer, partial = t('saved.mayBeMore') }) => {
  const isFull = useRecoilValue(isStorageFullState);
  return (
    <>
      {answer.isOffline && <OfflineTag fetchedAt={answer.fetchedAt} />}
      {!answer.isWhole && <Note icon="alertCircleOutline">{partial}</Note>}
      {answer.isWhole && !answer.isStored && (
        <Note icon="alertCircleOutline">{isFull ? t('saved.noRoom') : t('saved.tooMany')}</Note>
      )}
      <ClockNotes />
    </>
  );
};

export default AnswerNotes;
