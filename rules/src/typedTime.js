import { minuteOfDay, MINUTES_PER_DAY, toTime } from './clock.js';

export const HALF_DAY = MINUTES_PER_DAY / 2;

/** The zero of each Indian script, and of Urdu. The other digits follow it in Unicode. */
const ZEROS = [...'०০੦૦୦௦౦೦൦٠۰꯰᱐'].map((zero) => zero.codePointAt(0));

const toLatinDigit = (digit) => {
  const code = digit.codePointAt(0);
  const zero = ZEROS.find((each) => code >= each && code <= each + 9);
  return zero ? String(code - zero) : digit;
};

/** Words for a part of the day, with the first and last hour that each can mean. */
const PARTS_OF_DAY = [
  [/morning|subah|सुबह|सवेरे|सबेरे|प्रातः?|भोर|সকাল|ভোর/, 1, 11],
  [/तड़?के/, 0, 7],
  [/(?:after)?noon|dopahar|दोपहर|दिन|দুপুর/, 10, 17],
  [/evening|shaa?m|शाम|सायं|বিকেল|বিকাল|সন্ধ্যা|সন্ধে/, 15, 22],
  [/(?:mid)?night|raat|रात्रि|रात|রাত/, 18, 29],
  [/a\.? ?m\.?|a$|ए\.? ?एम|पूर्वाह्न/, 0, 11],
  [/p\.? ?m\.?|p$|पी\.? ?एम|अपराह्न/, 12, 23],
];

/** "Half past", "quarter past" and "quarter to", as the minutes that they add to the hour. */
const FRACTIONS = [
  [/साढ़?े/, 30],
  [/सवा/, 15],
  [/पौने/, -15],
];

const FILLER = /h(?:ou)?rs?\.?|o'?clock|baje|बजे|में|को|টায়|টা/g;
const CLOCK_FACE = /^(\d{1,2}?)(?: ?[-–:;.,'h/ःঃ।]? ?([0-5]\d)(?::00)?)?$/;

/** The one hour of that part of the day that a clock shows as `hour`. */
const hourWithin = (hour, [, first, last]) =>
  (hour > 12 ? [hour] : [hour % 12, (hour % 12) + 12, (hour % 12) + 24]).find(
    (each) => each >= first && each <= last
  );

/**
 * A time as people write it: "730", "7.35hrs", "7 pm", "৭:৩০" or "शाम 5.30". Gives its `minute` of the
 * day and its `clock`: 12 if a word names the part of the day, 24 if only that clock has the hour,
 * and otherwise none, when `minute` is by the 24-hour clock. Undefined if it would need a guess.
 */
export const readClock = (typed) => {
  let text = typed
    .normalize('NFKC')
    .toLowerCase()
    .replace(/\p{Cf}/gu, '')
    .replace(/\p{Nd}/gu, toLatinDigit)
    .replace(/डेढ\u093c?/, ' 1:30 ')
    .replace(/अ?ढ\u093c?ाई/, ' 2:30 ')
    .replace(FILLER, ' ')
    .trim();
  const takeWord = (words) => {
    const found = words.find(([pattern]) => pattern.test(text));
    if (found) text = text.replace(found[0], ' ').trim();
    return found;
  };
  const part = takeWord(PARTS_OF_DAY);
  const fraction = takeWord(FRACTIONS);

  const [, face, minutes] = text.replace(/\s+/g, ' ').match(CLOCK_FACE) ?? [];
  if (!face || (fraction && minutes)) return undefined;
  const past = Number(minutes ?? fraction?.[1] ?? 0);
  const shown = past < 0 ? face - 1 || 12 : Number(face);
  const hour = part ? hourWithin(shown, part) : shown;
  if (!(hour >= 0) || (!part && hour > 24)) return undefined;
  const minute = minuteOfDay(hour * 60 + ((past + 60) % 60));
  if (part) return { minute, clock: 12 };
  if (hour === 0 || hour > 12) return { minute, clock: 24 };
  return { minute, hasLeadingZero: face.startsWith('0') };
};

/** One time, as "HH:MM". With no word for the part of the day it is a 24-hour time. */
export const readTypedTime = (typed) => {
  const reading = readClock(typed);
  return reading && toTime(reading.minute);
};

/** A minute as text that can be read in only one way: "2:30 pm". */
export const toTypedTime = (minute) => {
  const [hour, minutes] = toTime(minute).split(':');
  return `${hour % 12 || 12}:${minutes} ${hour < 12 ? 'am' : 'pm'}`;
};

/** The first minute from `earliest` on that a reading can mean, which may be on a later day. */
export const firstMinuteFrom = (earliest, { minute, clock }) =>
  earliest + (minuteOfDay(minute - earliest) % (clock ? MINUTES_PER_DAY : HALF_DAY));

/**
 * Times in the day's order, as minutes from the first one's midnight; undefined where unreadable.
 * One with no AM or PM is the first that comes at least `gap` minutes after the one before it.
 */
export const readTimesInOrder = (texts, gap = 1) => {
  let last;
  return texts.map(readClock).map((reading) => {
    if (!reading) return undefined;
    last = last === undefined ? reading.minute : firstMinuteFrom(last + gap, reading);
    return last;
  });
};

const SPACE_BETWEEN_TIMES = /(?<=\p{Nd}|[\s\p{Nd}][ap]\.?m\.?|बजे)\s+(?=\p{Nd})/iu;

/** "7.30, 9 11.15" is three times. A space parts only what is not one time, as "7 30" is. */
export const splitTimes = (text) =>
  text
    .split(/[,;\n]/)
    .flatMap((piece) => (readClock(piece) ? piece : piece.split(SPACE_BETWEEN_TIMES)))
    .map((piece) => piece.trim())
    .filter(Boolean);
