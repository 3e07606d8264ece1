import Note from '@/components/common/Note';
import { t } from '@/data/translate';

/** Says once what would otherwise be marked on every time of a long board. */
const AllUnverified = ({ board }) =>
  !board.marksUnverified && <Note icon="informationOutline">{t('board.noneVerified')}</Note>;

export default AllUnverified;
