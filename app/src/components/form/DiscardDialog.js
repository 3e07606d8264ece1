import ConfirmDialog from '@/components/common/ConfirmDialog';
import { t } from '@/data/translate';

const DiscardDialog = (props) => (
  <ConfirmDialog
    text={t('common.notSaved')}
    dismissLabel={t('common.keepEditing')}
    confirmLabel={t('common.discard')}
    {...props}
  />
);

export default DiscardDialog;
