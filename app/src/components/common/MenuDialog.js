import Dialog from './Dialog';
import Icon from './Icon';
import ListRow from './ListRow';

/** A menu of [{ title, icon?, isChosen?, onPress }]. Falsy entries are left out. */
const MenuDialog = ({ options, ...props }) => (
  <Dialog {...props}>
    {options.filter(Boolean).map(({ title, icon, isChosen, onPress }) => (
      <ListRow
        key={title}
        title={title}
        left={icon && <Icon name={icon} />}
        right={isChosen && <Icon name="check" color="primary" />}
        aria-current={isChosen}
        accessibilityState={{ selected: isChosen }}
        onPress={() => {
          props.onDismiss();
          onPress();
        }}
      />
    ))}
  </Dialog>
);

export default MenuDialog;
