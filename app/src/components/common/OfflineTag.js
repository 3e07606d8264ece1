import { useRecoilValue } from 'recoil';

import Note from './Note';
import { age } from '../../data/timeWords';
import { dotted } from '../../data/words';
import { nowState } from '../../state/atoms';

const OfflineTag = ({ fetchedAt }) => {
  const now = useRecoilValue(nowState);
  return (
    <Note icon="cloudOffOutline">
      {dotted('Offline – cached data', fetchedAt && `saved ${age(fetchedAt, now)}`)}
    </Note>
  );
};

export default OfflineTag;
