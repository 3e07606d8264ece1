import ConfirmDialog from '../common/ConfirmDialog';

const DiscardDialog = ({ what, ...props }) => (
  <ConfirmDialog
    title={`Discard ${what}?`}
    text="What you entered has not been saved."
    dismissLabel="Keep editing"
    confirmLabel="Discard"
    {...props}
  />
);

export default DiscardDialog;
