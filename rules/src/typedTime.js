import { MINUTES_PER_DAY, toTime } from './clock.js';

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
 * A time as people write it, as "HH:MM": "730", "7.35hrs", "7 pm", "৭:৩০" or "शाम 5.30". With no word
 * for the part of the day it is a 24-hour time. Undefined for anything that would need a guess.
 */
export const readTypedTime = (typed) => {
  let text = typed
    .normalize('NFKC')
    .toLowerCase()
    .replace(/\p{Cf}/gu, '')
    .replace(/\p{Nd}/gu, toLatinDigit)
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
  const hour = part ? hourWithin(Number(face), part) : Number(face);
  if (hour === undefined || (!part && hour > 24)) return undefined;
  return toTime(MINUTES_PER_DAY + hour * 60 + Number(minutes ?? fraction?.[1] ?? 0));
};
