import { parseTime } from '@local-bus-timetable/rules';

import StatusBadge from '@/components/Timetable/StatusBadge';
import Card from '@/components/common/Card';
import { endsText, quoted, reportTitle, routeTitle } from '@/data/contributionWords';
import { calendarDate, clockTime } from '@/data/timeWords';
import { t } from '@/data/translate';
import { dotted, placeLabel, scoreLabel, sentence, statusLabel } from '@/data/words';

import CardLines from './CardLines';
import DecisionRow from './DecisionRow';
import { feedbackDecisions, routeDecisions } from './decisions';
import { claimsOf } from './queueSections';

const describeTime = (route, places, report) => {
  const index = route.stops.findIndex(({ placeId }) => placeId === report.placeId);
  const { time, isUntimed } = route.stops[index];
  return t(index === 0 ? 'moderation.timeNow' : 'moderation.timeNowAt', {
    place: placeLabel(places[index]),
    was: isUntimed ? t('detail.untimed') : clockTime(parseTime(time)),
    time: clockTime(parseTime(report.time)),
  });
};

const describeHiding = ({ hiddenBy, hiddenFor, behind }) => {
  const cause = hiddenFor?.find((each) => ['blocked', 'replaced'].includes(each)) ?? hiddenBy;
  return dotted(
    cause && t(`moderation.hiddenBy.${cause}`, { installs: behind.installs }),
    behind.otherRoutesHidden > 0 && t('moderation.hidOthers', { count: behind.otherRoutesHidden })
  );
};

const FeedbackCard = ({ reports, onChange }) => {
  const [{ note, createdAt, block }] = reports;
  const title = block ? t('moderation.appeal', { number: block.number }) : t('report.feedback');
  return (
    <Card testID="case">
      <CardLines text={note} details={dotted(block && title, calendarDate(createdAt))} />
      <DecisionRow {...feedbackDecisions(reports)} subject={title} onChange={onChange} />
    </Card>
  );
};

/** A route with its open reports, or one piece of feedback, and what a moderator can do. */
const CaseCard = ({ route, places, reports, onChange }) => {
  if (!route) return <FeedbackCard reports={reports} onChange={onChange} />;
  const bus = { route, places };
  const details = dotted(route.operatorName, describeHiding(route));
  return (
    <Card testID="case">
      <CardLines
        title={clockTime(parseTime(route.stops[0].time))}
        details={dotted(endsText(places), details)}
        badge={<StatusBadge route={route} withScore />}
        bus={bus}
        testID="route-row"
        label={sentence(
          routeTitle(bus, { spoken: true }),
          statusLabel(route),
          scoreLabel(route.score),
          details
        )}
      />
      {claimsOf(route, reports).map(({ reports: [first], reports: all, hasTime }) => (
        <CardLines
          key={first.id}
          isLater
          text={hasTime ? describeTime(route, places, first) : reportTitle(first)}
          details={dotted(
            t('moderation.reports', { count: all.length }),
            first.isBeforeEdit && t('moderation.beforeEdit'),
            ...all.map(({ note }) => quoted(note))
          )}
        />
      ))}
      <DecisionRow
        {...routeDecisions(route, reports, route.blockable)}
        subject={routeTitle(bus)}
        isQuiet={route.hiddenBy === 'moderator'}
        onChange={onChange}
      />
    </Card>
  );
};

export default CaseCard;
