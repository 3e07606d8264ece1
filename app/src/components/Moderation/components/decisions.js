// What a moderator can do with a case. A decision is { title, act or opens, asks? }, where `act` is
// an action with its arguments, and `asks` names the question that comes first.

import { parseTime } from '@local-bus-timetable/rules';

import { quoted, reportTitle } from '@/data/contributionWords';
import { clockTime } from '@/data/timeWords';
import { t } from '@/data/translate';
import {
  acceptReport,
  block,
  closeReports,
  hideRoute,
  liftBlock,
  restoreRoute,
} from '@/state/actions/moderation';

import { claimsOf, isHiddenByRiders } from './queueSections';

const asking = (asks, ...act) => ({ title: t(`moderation.ask.${asks}.button`), asks, act });

export const lifting = (blockToLift) => asking('lift', liftBlock, blockToLift);

const closing = (reports, how) =>
  reports.length > 0 && { title: t(`moderation.close.${how}`), act: [closeReports, reports, how] };

const accepting = (route, report) => ({
  title: t('detail.changeTo', { time: clockTime(parseTime(report.time)) }),
  act: [acceptReport, route, report],
});

const blockingSender = (report, index, { length }) => ({
  ...asking('reporter', block, report, 'reporter'),
  ...(length > 1 && {
    title: t('moderation.blockSenderOf', {
      number: index + 1,
      report: quoted(report.note) ?? reportTitle(report),
    }),
  }),
});

export const feedbackDecisions = (reports) => {
  const [{ block: appealed }] = reports;
  return {
    main: appealed ? lifting(appealed) : closing(reports, 'resolve'),
    second: closing(reports, 'dismiss'),
    more: appealed ? [] : reports.map(blockingSender),
  };
};

export const routeDecisions = (route, reports, blockable = []) => {
  const isHidden = route.status === 'hidden';
  const { replacedBy } = route;
  const claims = claimsOf(route, reports);
  const accepts = claims
    .filter(({ hasTime }) => hasTime && !replacedBy)
    .map((claim) => accepting(route, claim.reports[0]));
  const copy = replacedBy
    ? { title: t('moderation.openReplacement'), opens: ['RouteDetail', { id: replacedBy }] }
    : { title: t('moderation.copy'), opens: ['RouteForm', { copy: route.id }] };
  const hide =
    route.hiddenBy !== 'moderator' && asking(isHidden ? 'keepHidden' : 'hide', hideRoute, route);
  const restore = isHidden && !replacedBy && asking('restore', restoreRoute, route);
  const [resolve, dismiss] = [closing(reports, 'resolve'), closing(reports, 'dismiss')];

  const remedies = {
    wrong_time: accepts[0] ?? copy,
    wrong_stop: copy,
    discontinued: hide,
    duplicate: hide,
  };
  const { reason, isBeforeEdit } = claims[0]?.reports[0] ?? {};
  const remedy = !isBeforeEdit && remedies[reason];
  // Closing its reports would leave a route that riders hid just where it is.
  const [main, second] = isHiddenByRiders(route)
    ? new Set([remedy, restore, hide].filter(Boolean))
    : [remedy || resolve || hide || restore || copy, dismiss];
  const all = [
    ...accepts,
    copy,
    hide,
    restore,
    resolve,
    dismiss,
    ...blockable.map((who) => asking(who, block, route, who)),
    ...reports.map(blockingSender),
  ];
  return { main, second, more: all.filter((each) => each && each !== main && each !== second) };
};
