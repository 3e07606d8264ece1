import { EVERY_DAY, weekdayBit } from '@local-bus-timetable/rules';

const NAMES = [
  ['mondays', 'सोमवार'],
  ['tuesdays', 'मंगलवार'],
  ['wednesdays', 'बुधवार'],
  ['thursdays', 'गुरुवार'],
  ['fridays', 'शुक्रवार'],
  ['saturdays', 'शनिवार'],
  ['sundays', 'रविवार'],
];

const DAILY = /^(|daily|all|all ?days|every ?day|रोज\u093c?(ाना)?|प्रतिदिन|हर दिन)$/;

const weekdayOfWord = (word) =>
  NAMES.findIndex((names) => word.length > 1 && names.some((name) => name.startsWith(word)));

/** "mon" or "fri-mon". */
const readRange = (text) => {
  const [first, last = first, ...more] = text.split('-').map(weekdayOfWord);
  if (first < 0 || last < 0 || more.length > 0) return undefined;
  let days = weekdayBit(last);
  for (let day = first; day !== last; day = (day + 1) % 7) days |= weekdayBit(day);
  return days;
};

const readList = (text) => {
  if (DAILY.test(text.trim())) return EVERY_DAY;
  const ranges = text
    .replace(/week ?days?/, 'mon-fri')
    .replace(/week ?ends?/, 'sat-sun')
    .replace(/ ?\p{Pd} ?| to | से /gu, '-')
    .split(/[ ,;/&+]|\b(?:and|only)\b/)
    .filter(Boolean)
    .map(readRange);
  return ranges.every(Boolean) ? ranges.reduce((days, range) => days | range, 0) : undefined;
};

/** "Daily", "Mon-Sat", "Tue, Fri" or "except Sunday" as days of service, or else undefined. */
export const readDays = (text) => {
  const lists = text.normalize('NFKC').toLowerCase().replaceAll('.', '').split('except');
  const [days, ...exceptions] = lists.map(readList);
  if (!days || !exceptions.every(Boolean)) return undefined;
  return exceptions.reduce((left, exception) => left & ~exception, days) || undefined;
};
