import { useRecoilValue } from 'recoil';

import Note from '@/components/common/Note';
import { age } from '@/data/timeWords';
import { t } from '@/data/translate';
import { dotted } from '@/data/words';
import { nowState } from '@/state/atoms';

const OfflineTag = ({ fetchedAt, remark }) => {
  // The age grows with each minute.
  useRecoilValue(nowState);
  return (
    <Note icon="cloudOffOutline">
      {dotted(
        t('common.offline'),
        fetchedAt && t('common.savedAgo', { age: age(fetchedAt) }),
        remark
      )}
    </Note>
  );
};

export default OfflineTag;
