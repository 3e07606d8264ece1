import { isTime, withStopAt } from '@local-bus-timetable/rules';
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

import StopsForm from './components/StopsForm';
import TripsForm from './components/TripsForm';
import { valuesOfLink, valuesOfRoute, valuesOfTrips } from './formValues';

const PURPOSES = ['edit', 'copy', 'like', 'back'];

const isForTrips = (purpose) => purpose === 'like' || purpose === 'back';

/** The form with what was left in it, if anything was. */
const ResumedForm = ({ link, values, ...props }) => {
  const draft = useRouteDraft(link);
  const Form = isForTrips(draft.purpose) ? TripsForm : StopsForm;
  return <Form key={draft.id} values={draft.values ?? values} draft={draft} {...props} />;
};

const FromLink = ({ params }) => {
  const about = [params.from, params.to].filter(Boolean).join('>');
  return (
    <ResumedForm
      link={{ purpose: 'add', about, id: params.draft }}
      values={valuesOfLink(params, useRecoilValue(recentPlacesState))}
    />
  );
};

const FromRoute = ({ purpose, id, params: { placeId, time } }) => {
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

  const link = { purpose, about: id };
  if (isForTrips(purpose))
    return <ResumedForm link={link} values={valuesOfTrips(source, purpose)} />;
  const retimed = isTime(time) && withStopAt(source.route, placeId, time);
  return (
    <ResumedForm
      link={link}
      values={valuesOfRoute({ ...source, route: { ...source.route, ...retimed } })}
      original={{ ...(detail.route ?? source.route), revision: source.route.revision }}
      isRetimed={Boolean(retimed)}
    />
  );
};

/**
 * Starts from a search's places, a `draft`, or the route that a parameter names: for more trips
 * `like` it or that go `back`, to `edit` it, or to replace it with a `copy`. For those two, `placeId`
 * and `time` move the route so that it is there then.
 */
const RouteForm = ({ route: { params = {} } }) => {
  const purpose = PURPOSES.find((each) => params[each]);
  return purpose ? (
    <FromRoute purpose={purpose} id={String(params[purpose]).toLowerCase()} params={params} />
  ) : (
    <FromLink params={params} />
  );
};

export default RouteForm;
