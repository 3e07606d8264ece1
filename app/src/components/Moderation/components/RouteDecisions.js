import { useNavigation } from '@react-navigation/native';

import Button from '@/components/common/Button';
import ButtonRow from '@/components/common/ButtonRow';
import { routeTitle } from '@/data/contributionWords';
import { t } from '@/data/translate';
import { block, hideRoute, restoreRoute } from '@/state/actions/moderation';

import AskingButton from './AskingButton';

/** What a moderator can do with a route. Only the queue's routes say who is behind them. */
const RouteDecisions = ({ route, places, isBusy, decide }) => {
  const navigation = useNavigation();
  const isHidden = route.status === 'hidden';
  // The key tells a button from the one that takes its place, so a double tap presses only one.
  const asking = (name, action, who) => (
    <AskingButton
      key={name}
      name={name}
      route={routeTitle({ route, places })}
      disabled={isBusy}
      onConfirm={() => decide(action, route, who)}
    />
  );

  return (
    <>
      <ButtonRow>
        {route.hasAuthor && asking('author', block, 'author')}
        {route.behind?.hidIt && asking('hiders', block, 'hiders')}
        <Button
          disabled={isBusy}
          onPress={() => navigation.navigate('RouteForm', { copy: route.id })}>
          {t('moderation.copy')}
        </Button>
      </ButtonRow>
      <ButtonRow>
        {isHidden && asking('restore', restoreRoute)}
        {route.hiddenBy !== 'moderator' && asking(isHidden ? 'keepHidden' : 'hide', hideRoute)}
      </ButtonRow>
    </>
  );
};

export default RouteDecisions;
