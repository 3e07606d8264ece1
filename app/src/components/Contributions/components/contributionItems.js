import { reportTitle } from '@/data/contributionWords';
import { t } from '@/data/translate';

const routeItem = (own) =>
  own.route ? { type: 'route' } : { type: 'words', title: t('contributions.deleting') };

const reportItem = (report) => ({
  type: 'words',
  title: reportTitle(report),
  status: report.status && t(`report.status.${report.status}`),
});

const voteItem = ({ payload }) => ({
  type: 'words',
  title: payload.value === 1 ? t('contributions.vote.upTitle') : t('contributions.vote.downTitle'),
});

const section = (key, entries, describe) =>
  entries.length === 0
    ? []
    : [
        { type: 'title', key },
        ...entries.map((each) => ({ ...each, ...describe(each), key: each.id })),
      ];

/** The contributions as the items of a list. */
const contributionItems = ({ routes, reports, votes }, drafts) => [
  ...section('drafts', drafts, () => ({ type: 'draft' })),
  ...section('routes', routes, routeItem),
  ...section('reports', reports, reportItem),
  ...section('votes', votes, voteItem),
];

export default contributionItems;
