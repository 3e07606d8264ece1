import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import Button from '@/components/common/Button';
import Dialog from '@/components/common/Dialog';
import IconButton from '@/components/common/IconButton';
import ListRow from '@/components/common/ListRow';
import Row from '@/components/common/Row';
import { t } from '@/data/translate';
import useAction from '@/state/hooks/useAction';
import { GUTTER } from '@/styles/theme';

const styles = StyleSheet.create({
  row: { justifyContent: 'flex-end', columnGap: 0, padding: GUTTER, paddingTop: 4 },
  main: { flexGrow: 1, paddingHorizontal: 10 },
  others: { columnGap: 0 },
  menu: { marginRight: -8 },
});

const runAction = (store, action, ...args) => action(store, ...args);

/** The `main` decision, a `second`, and a menu of `more`. It is busy until `onChange` has shown one. */
const DecisionRow = ({ main, second, more = [], subject, isQuiet, onChange }) => {
  const navigation = useNavigation();
  const run = useAction(runAction);
  const [isBusy, setIsBusy] = useState(false);
  // One dialog is the menu and then the question, since iOS may not show a modal that replaces another.
  const [dialog, setDialog] = useState(null);

  const decide = async ({ act, opens }) => {
    setDialog(null);
    if (opens) return navigation.push(...opens);
    setIsBusy(true);
    await run(...act);
    await onChange();
    return setIsBusy(false);
  };
  const question = ({ asks, ...decision }) => ({
    title: t(`moderation.ask.${asks}.title`),
    text: t(`moderation.ask.${asks}.text`, { route: subject }),
    action: (
      <Button filled onPress={() => decide(decision)}>
        {t(`moderation.ask.${asks}.confirm`)}
      </Button>
    ),
  });
  const choose = (decision) => (decision.asks ? setDialog(question(decision)) : decide(decision));
  const menu = () => ({
    title: subject,
    children: more.map((each, index) => (
      <ListRow key={index} title={each.title} onPress={() => choose(each)} />
    )),
  });
  // The key tells a button from the one that takes its place, so a double tap presses only one.
  const button = (decision, props) => (
    <Button key={decision.title} disabled={isBusy} onPress={() => choose(decision)} {...props}>
      {decision.title}
    </Button>
  );

  return (
    <Row style={styles.row}>
      {button(main, { outlined: true, filled: !isQuiet, style: styles.main })}
      <Row style={styles.others}>
        {second && button(second)}
        {more.length > 0 && (
          <IconButton
            icon="dotsVertical"
            style={styles.menu}
            label={t('moderation.more', { subject })}
            disabled={isBusy}
            onPress={() => setDialog(menu())}
          />
        )}
      </Row>
      {dialog && <Dialog {...dialog} onDismiss={() => setDialog(null)} />}
    </Row>
  );
};

export default DecisionRow;
