import { answerFor, cityKey, isImminent, legsTo } from '@local-bus-timetable/rules';
import { memo } from 'react';

import AnswerRow from '@/components/Timetable/AnswerRow';
import {
  followingLabel,
  fromLabel,
  justDueLabel,
  mayStillComeLabel,
  standLabel,
} from '@/data/departureWords';
import { bareTime } from '@/data/timeWords';
import { stateName, t } from '@/data/translate';
import { dotted, doubtLabels, isTrusted, placeLabel, placeName } from '@/data/words';

/** A place's name, with its city or state only where that is not the board's own. */
const nameOnBoard = (place, city) => {
  if (cityKey(place) === cityKey(city)) return placeName(place);
  return place.state === city.state
    ? placeLabel(place)
    : `${placeLabel(place)}, ${stateName(place.state)}`;
};

/** A reached place with its next bus. It works that out itself, so only the rows in view do. */
const TownRow = (props) => {
  const { place, city, placesById, isWhole, time, usualStand } = props;
  const { hasStands, flagsUnverified, opening, isFirst, isLast } = props;
  const answer = answerFor(legsTo(place), time);
  const { next, count, justDue, last } = answer;
  const isOpen = Boolean(opening.of(place));
  const flagged = (flagsUnverified || next.route.isWaiting) && !isTrusted(next.route) && next.route;
  const hidesTime = isOpen && answer.upcoming.includes(next);

  const sharedStand = hasStands && usualStand && fromLabel(usualStand);

  const describe = (options) => {
    // One of these at most, so that the row keeps its height as the minutes pass.
    const facts = [
      standLabel(next, placesById, usualStand),
      justDue.length > 0 &&
        !isImminent(next, time.now) &&
        t('departure.due.short', { time: bareTime(justDue.at(-1).leavesAt) }),
      (options.spoken || !flagged) &&
        (isWhole && next === last
          ? t('departure.lastListed')
          : followingLabel(answer, time.now, options)),
    ].filter(Boolean);
    const isBrief = hidesTime && !options.spoken;
    return {
      title: nameOnBoard(place.target, city),
      facts: dotted(
        t(isWhole ? 'bus.count' : 'board.soFar', { count }),
        ...(options.spoken ? facts : [isBrief ? sharedStand : facts[0]])
      ),
      warnings: isBrief ? [] : doubtLabels(next.route).slice(0, 1),
      footnote:
        isOpen &&
        dotted(
          justDueLabel(justDue, placesById, time.now, options),
          mayStillComeLabel(answer, placesById)
        ),
      hidesTime,
    };
  };

  return (
    <AnswerRow
      testID="destination-group"
      aria-expanded={isOpen}
      describe={describe}
      next={next}
      flagged={flagged}
      buses={{ placesById, isWhole }}
      now={time.now}
      city={place.target.city}
      icon={isOpen ? 'chevronUp' : 'chevronDown'}
      onPress={() => opening.set(place, !isOpen && 'upcoming')}
      isFirst={isFirst}
      isLast={isLast}
    />
  );
};

export default memo(TownRow);
