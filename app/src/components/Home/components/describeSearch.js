import { isTimed, stopsOf } from '@local-bus-timetable/rules';

import {
  dayAndWhen,
  destinationName,
  followingLabel,
  justDueLabel,
  mayStillComeLabel,
  standLabel,
} from '@/data/departureWords';
import { clockTime } from '@/data/timeWords';
import { cityName, t } from '@/data/translate';
import { dotted, doubtLabels, isTrusted } from '@/data/words';

const CHANGES_NAMED = 2;

const whyNoBus = (
  { search, choicesFor, needsStand, isWhole, isOffline },
  { isLooking, hasFailed }
) => {
  if (choicesFor) return t('home.row.choose', { name: search[choicesFor].name });
  if (needsStand) return t('home.row.chooseStand');
  if (isWhole && !isLooking) return t(hasFailed ? 'home.row.noDirect' : 'home.row.none');
  return isOffline ? t('home.row.notSaved') : t('results.empty.looking');
};

const describeChanges = (changes) => {
  const named = changes.slice(0, CHANGES_NAMED).map(({ was, now, isUntimed }) => {
    const timeOf = (minute) =>
      isUntimed
        ? t('departure.untimed.short.after', { start: clockTime(minute) })
        : clockTime(minute);
    return now === undefined
      ? t('home.row.gone', { was: timeOf(was) })
      : t('home.row.moved', { was: timeOf(was), now: timeOf(now) });
  });
  const more = changes.length - named.length;
  return dotted(...named, more > 0 && t('home.row.moreChanges', { count: more }));
};

/** "then 9:00, 9:50" or, on a pinned trip, "then 9:00 · last 6:10 PM". */
const describeLater = ({ next, following, last }, { isWhole, search }, now, options) => {
  if (isWhole && next === last) return t('departure.lastListed');
  if (!(isWhole && search.isPinned && last && isTimed(last)))
    return followingLabel({ next, following }, now, options);
  return dotted(
    following[0] !== last &&
      followingLabel({ next, following: following.slice(0, 1) }, now, options),
    t('departure.last', { time: clockTime(last.leavesAt) })
  );
};

const describeJourney = ({ journeys: [journey], placesById }, hasDirect, now) =>
  journey &&
  t(hasDirect ? 'journeys.sooner' : 'journeys.withChangeAt', {
    when: dayAndWhen(journey.first, placesById, now),
    town: cityName(stopsOf(journey.first, placesById).alightAt),
  });

/** A row on Home in words, as `AnswerRow` takes them. A warning takes the place of the later buses. */
const describeSearch = ({ buses, answer, journeys, changes, routes, usualStand, now }, options) => {
  const { search, stand, placesById, isWhole, isStored } = buses;
  const { next } = answer;
  const journey = describeJourney(journeys, Boolean(next), now);
  const warnings = [
    describeChanges(changes),
    routes.flatMap(doubtLabels)[0],
    next && !isStored && t(isWhole ? 'home.row.notSaved' : 'saved.mayBeMore'),
  ].filter(Boolean);
  const footnote =
    search.to &&
    (justDueLabel(answer.justDue, placesById, now, { ...options, isBrief: !options.spoken }) ||
      justDueLabel(journeys.justDue, journeys.placesById, now, {
        ...options,
        byDestination: true,
      }) ||
      mayStillComeLabel(answer, placesById));
  if (!next) return { facts: journey ?? whyNoBus(buses, journeys), warnings, footnote };

  const isPlain = warnings.length === 0 && isTrusted(next.route);
  const otherStand = standLabel(next, placesById, !stand && usualStand);
  const later =
    (options.spoken || (isPlain && !otherStand)) && describeLater(answer, buses, now, options);
  const facts = dotted(
    otherStand,
    search.to ? (journey ?? later) : t('departure.to', { place: destinationName(next, placesById) })
  );
  return { facts, warnings, footnote };
};

export default describeSearch;
