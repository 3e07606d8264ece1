import { useState } from 'react';
import { useRecoilValue } from 'recoil';

import Missing from '@/components/RouteDetail/Missing';
import Message from '@/components/common/Message';
import Screen from '@/components/common/Screen';
import TopBar from '@/components/common/TopBar';
import { t } from '@/data/translate';
import useRouteDetail from '@/state/hooks/useRouteDetail';
import useRouteDraft from '@/state/hooks/useRouteDraft';
import { recentPlacesState } from '@/state/selectors';

import Form from './components/Form';
import { valuesOfLink, valuesOfRoute, valuesOfTrip } from './formValues';

const PURPOSES = ['edit', 'copy', 'like', 'back'];

/** The form with what was left in it, if anything was. */
const ResumedForm = ({ purpose, about, values, ...props }) => {
  const draft = useRouteDraft(purpose, about);
  return (
    <Form
      key={draft.values ? 'resumed' : 'fresh'}
      purpose={purpose}
      values={draft.values ?? values}
      draft={draft}
      {...props}
    />
  );
};

const FromLink = ({ params }) => (
  <ResumedForm
    purpose="add"
    about={[params.from, params.to].filter(Boolean).join('>')}
    values={valuesOfLink(params, useRecoilValue(recentPlacesState))}
  />
);

const FromRoute = ({ purpose, id }) => {
  const detail = useRouteDetail(id);
  // Once the form is filled, nothing that happens to the route takes it away.
  const [source, setSource] = useState(null);
  const isAllowed = purpose !== 'edit' || detail.isMine;
  if (!source && detail.route && isAllowed) setSource(detail.asEntered ?? detail);
  if (!source) {
    return (
      <Screen bar={<TopBar title={t(`form.title.${purpose}`)} />} progress={detail.isLoading}>
        {detail.route && !detail.isLoading ? (
          <Message icon="pencilOutline" title={t('form.notYours')} text={t('form.notYoursText')} />
        ) : (
          <Missing {...detail} />
        )}
      </Screen>
    );
  }

  const route = detail.route ?? source.route;
  const isTrip = purpose === 'like' || purpose === 'back';
  return (
    <ResumedForm
      purpose={purpose}
      about={id}
      values={isTrip ? valuesOfTrip(source, purpose, '') : valuesOfRoute(source)}
      original={isTrip ? undefined : route}
      stopsAt={isTrip ? (time) => valuesOfTrip(source, purpose, time).stops : undefined}
    />
  );
};

/**
 * Starts from a search's places, or from the route that a parameter names: to `edit` it, to replace
 * it with a `copy`, or for another trip that is `like` it or that goes `back`.
 */
const RouteForm = ({ route: { params = {} } }) => {
  const purpose = PURPOSES.find((each) => params[each]);
  return purpose ? (
    <FromRoute purpose={purpose} id={String(params[purpose]).toLowerCase()} />
  ) : (
    <FromLink params={params} />
  );
};

export default RouteForm;
