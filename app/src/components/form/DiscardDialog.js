import { t } from '../../data/translate';
import ConfirmDialog from '../common/ConfirmDialog';

const DiscardDialog = (props) => (
  <ConfirmDialog
    text={t('common.notSaved')}
    dismissLabel={t('common.keepEditing')}
    confirmLabel={t('common.discard')}
    {...props}
  />
);

export default DiscardDialog;
