import { isVerified } from '@local-bus-timetable/rules';

import { dayName, hourName } from '@/data/timeWords';
import { t } from '@/data/translate';

const titlesFor = ({ isNow, after, day, today }) => {
  if (isNow) return [t('results.upcoming'), t('results.earlier')];
  if (after === undefined) return [dayName(day, today)];
  const hour = hourName(after);
  return [t('results.after', { hour }), t('results.before', { hour })];
};

/** Unverified buses come below verified ones, under a title that explains why time starts again. */
const resultSections = ({ upcoming, earlier, otherDays }, time) => {
  const [upcomingTitle, earlierTitle] = titlesFor(time);
  return [
    [upcomingTitle, upcoming],
    [earlierTitle, earlier],
    [t('results.otherDays'), otherDays],
  ].flatMap(([title, departures]) => {
    const verified = departures.filter(isVerified);
    return [
      [title, verified],
      [
        verified.length > 0 ? t('results.unverified', { title }) : title,
        departures.slice(verified.length),
      ],
    ];
  });
};

export default resultSections;
