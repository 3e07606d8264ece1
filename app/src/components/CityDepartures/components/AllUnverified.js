import { t } from '../../../data/translate';
import Note from '../../common/Note';

/** Says once what would otherwise be marked on every time of a long board. */
const AllUnverified = ({ board }) =>
  !board.marksUnverified && <Note icon="informationOutline">{t('board.noneVerified')}</Note>;

export default AllUnverified;
