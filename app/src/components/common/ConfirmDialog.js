import Button from './Button';
import Dialog from './Dialog';

const ConfirmDialog = ({ confirmLabel, onConfirm, ...props }) => (
  <Dialog
    action={
      <Button
        filled
        onPress={() => {
          props.onDismiss();
          onConfirm();
        }}>
        {confirmLabel}
      </Button>
    }
    {...props}
  />
);

export default ConfirmDialog;
