import { byId } from '@local-bus-timetable/rules';

import { reportTitle } from '../../../data/contributionWords';
import { t } from '../../../data/translate';
import { routeWrites } from '../../../state/outbox/queue';
import { unsentRouteOf } from '../../../state/outbox/unsentRoutes';

const routeItems = (ownRoutes, outbox, timetable) => {
  const confirmed = new Map(ownRoutes.map((own) => [own.route.id, own]));
  const unsentIds = outbox.filter(({ kind }) => kind === 'route').map(({ routeId }) => routeId);
  return [...new Set([...unsentIds.reverse(), ...confirmed.keys()])].flatMap((id) => {
    const writes = routeWrites(outbox, id);
    const [write] = writes;
    const isDeleted = writes.at(-1)?.action === 'delete' && !write.refusal;
    const showsUnsent = write?.payload && !(write.refusal && confirmed.has(id));
    const entry = showsUnsent ? unsentRouteOf(write, timetable) : confirmed.get(id);
    if (entry && !isDeleted) return { type: 'route', key: id, ...entry, write };
    // While it is deleted, what holds that up is spoken of, and retried, as the delete.
    const shown = { ...write, action: 'delete', discardId: writes.at(-1).id };
    const { subject, createdAt } = writes.at(-1);
    const title = t('contributions.deleting');
    return { type: 'words', key: id, title, subject, createdAt, write: shown };
  });
};

const reportItems = (ownReports, outbox) => {
  const unsent = byId(outbox.filter(({ kind }) => kind === 'report').reverse());
  return [
    ...[...unsent.values()].map((write) => ({ ...write, ...write.payload, write })),
    ...ownReports.filter(({ id }) => !unsent.has(id)),
  ].map((report) => ({
    ...report,
    type: 'words',
    key: report.id,
    title: reportTitle(report),
    status: report.status && t(`report.status.${report.status}`),
  }));
};

const voteItems = (outbox) =>
  outbox
    .filter(({ kind }) => kind === 'vote')
    .reverse()
    .map((write) => ({
      ...write,
      type: 'words',
      key: write.id,
      title:
        write.payload.value === 1
          ? t('contributions.vote.upTitle')
          : t('contributions.vote.downTitle'),
      write,
    }));

/** The list of My Contributions. In each section, what the server has not accepted comes first. */
const contributionItems = ({ ownRoutes, ownReports, outbox, timetable }) =>
  Object.entries({
    routes: routeItems(ownRoutes, outbox, timetable),
    reports: reportItems(ownReports, outbox),
    votes: voteItems(outbox),
  })
    .filter(([, items]) => items.length > 0)
    .flatMap(([key, items]) => [{ type: 'title', key }, ...items]);

export default contributionItems;
