import { useState } from 'react';
import { useRecoilValue } from 'recoil';

import Form from './components/Form';
import { valuesOfLink, valuesOfRoute } from './formValues';
import { recentPlacesState } from '../../state/selectors';
import Missing from '../RouteDetail/components/Missing';
import useRouteDetail from '../RouteDetail/useRouteDetail';
import Message from '../common/Message';
import Screen from '../common/Screen';
import TopBar from '../common/TopBar';

const TITLES = { edit: 'Edit route', copy: 'Add a corrected copy', like: 'Add another trip' };

const adviceFor = (purpose, route) => {
  if (purpose === 'copy' && route.status !== 'hidden')
    return 'The original is still listed. Hide it in the queue once this copy is saved.';
  if (purpose === 'edit' && route.status === 'verified')
    return "Riders have verified this route, so it can't be changed. Report what is wrong instead.";
  return undefined;
};

const FromLink = ({ params }) => (
  <Form title="Add a route" values={valuesOfLink(params, useRecoilValue(recentPlacesState))} />
);

const FromRoute = ({ purpose, id }) => {
  const detail = useRouteDetail(id);
  // Once the form is filled, nothing that happens to the route takes it away.
  const [source, setSource] = useState(null);
  const isAllowed = purpose !== 'edit' || detail.isMine;
  if (!source && detail.route && isAllowed) setSource(detail.draft ?? detail);
  if (!source) {
    return (
      <Screen bar={<TopBar title={TITLES[purpose]} />} progress={detail.isLoading}>
        {detail.route && !detail.isLoading ? (
          <Message
            icon="pencilOutline"
            title="This is another rider's route"
            text="Only the person who added it can change it. Open it, and report what is wrong."
          />
        ) : (
          <Missing {...detail} />
        )}
      </Screen>
    );
  }

  const route = detail.route ?? source.route;
  return (
    <Form
      title={TITLES[purpose]}
      values={valuesOfRoute(source, { withTimes: purpose !== 'like' })}
      edited={purpose === 'edit' ? route : undefined}
      advice={adviceFor(purpose, route)}
    />
  );
};

/** Starts from a search's places, or from the route that `edit`, `copy` or `like` names. */
const RouteForm = ({ route: { params = {} } }) => {
  const purpose = Object.keys(TITLES).find((each) => params[each]);
  return purpose ? (
    <FromRoute purpose={purpose} id={String(params[purpose]).toLowerCase()} />
  ) : (
    <FromLink params={params} />
  );
};

export default RouteForm;
