import { useRecoilValue } from 'recoil';

import { age } from '../../data/timeWords';
import { dotted } from '../../data/words';
import { nowState } from '../../state/atoms';
import Note from '../common/Note';

const OfflineTag = ({ fetchedAt }) => {
  const now = useRecoilValue(nowState);
  return (
    <Note icon="cloudOffOutline">
      {dotted('Offline – cached data', fetchedAt && `saved ${age(fetchedAt, now)}`)}
    </Note>
  );
};

export default OfflineTag;
