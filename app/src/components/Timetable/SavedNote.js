import { useRecoilValue } from 'recoil';

import Note from '@/components/common/Note';
import { t } from '@/data/translate';
import { isStorageFullState } from '@/state/selectors';

import OfflineTag from './OfflineTag';

const describeGap = ({ isWhole, isStored, legs, total, stand }, isFull) => {
  if (isWhole) return !isStored && t(isFull ? 'saved.noRoom' : 'saved.tooMany');
  return legs.length < total && !stand
    ? t('saved.partial', { shown: legs.length, count: total })
    : t('saved.mayBeMore');
};

/** How far to trust the buses on show, in one note, which stays in view above their list. */
const SavedNote = ({ buses }) => {
  const gap = describeGap(buses, useRecoilValue(isStorageFullState));
  if (buses.isOffline) return <OfflineTag fetchedAt={buses.fetchedAt} remark={gap} />;
  return gap && <Note icon="alertCircleOutline">{gap}</Note>;
};

export default SavedNote;
