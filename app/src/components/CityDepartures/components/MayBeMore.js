import Note from '@/components/common/Note';
import { t } from '@/data/translate';

/** The last item of a list that has only a part of the buses, so that its end is not the day's. */
export const MAY_BE_MORE = { type: 'mayBeMore', key: 'mayBeMore' };

const MayBeMore = () => <Note icon="alertCircleOutline">{t('board.partial.end')}</Note>;

export default MayBeMore;
