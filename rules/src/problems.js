// What a rider can be told is wrong, by a form or by the server. The API sends the sentence and its
// code, and the app's English catalogue takes these as they are. What only a program can get wrong
// needs no code.

import { DAILY_LIMITS, LIMITS } from './limits.js';

const textProblems = (label, max) => ({
  missing: `Enter ${label}.`,
  hiddenCharacters: `Remove the hidden characters from ${label}.`,
  tooLong: `Keep ${label} to ${max} characters.`,
});

const publicTextProblems = (label, max) => ({
  ...textProblems(label, max),
  contactDetails: `Leave phone numbers and web addresses out of ${label}.`,
});

const nameProblems = (label) => ({
  ...publicTextProblems(label, LIMITS.nameMax),
  tooShort: `Give ${label} at least ${LIMITS.nameMin} characters.`,
  noLetter: `Put a letter or a digit in ${label}.`,
});

const overLimit = (kind) =>
  `The limit is ${DAILY_LIMITS[kind]} ${kind}s a day. Send this one again on another day.`;

export const PROBLEMS = {
  placeName: nameProblems("the place's name"),
  cityName: nameProblems("the city's name"),
  operatorName: publicTextProblems("the operator's name", LIMITS.operatorName),
  note: textProblems('the note', LIMITS.note),
  noticeTitle: textProblems('the title', LIMITS.noticeTitle),
  noticeBody: textProblems('the message', LIMITS.noticeBody),
  state: {
    missing: 'Choose a state.',
    unknown: "Name one of India's states or union territories, in English.",
  },
  time: { missing: 'Enter a time.', unreadable: 'Enter a time such as 07:30 or 18:05.' },
  stop: {
    noPlace: 'Choose a place.',
    unknownPlace: 'No place has this id. Choose the place again.',
    repeated:
      'This place is already a stop on this route. Enter a ring, or a bus that passes a stop twice, as two trips.',
    firstUntimed: 'The first stop needs a time. Start at the first stop whose time you know.',
    notAfterMidnight: 'This stop is marked after midnight, which puts it later than the next stop.',
    firstAfterMidnight: "The first stop can't be after midnight. Choose the day that it leaves.",
    tooEarly: 'This is earlier than the stop before. Correct it, or mark it after midnight.',
  },
  route: {
    noDays: 'Choose at least one day of the week.',
    tooFewStops: `A route needs at least ${LIMITS.stopsMin} stops.`,
    tooManyStops: `A route can have at most ${LIMITS.stopsMax} stops.`,
    gone: 'This bus is no longer listed.',
    notYours: 'Only the person who added this route can change it.',
    verified: "A verified route can't be changed. Report what is wrong instead.",
    hidden: "This route is hidden, and can't be changed until it is restored.",
    changed:
      'This route has changed since you saw it, so the copy was not saved. Look at it again.',
  },
  vote: {
    ownRoute: "You can't vote on a route that you added.",
    oldRevision: 'This route has been edited. Check it again, then vote.',
  },
  report: {
    noReason: 'Choose a reason.',
    noFeedback: 'Write your feedback first.',
    unknown: 'There is no such report.',
    notItsStop: "The bus doesn't call at this stop.",
    noTime: 'This report gives no time to change to.',
    sameTime: 'That is the listed time. If only AM or PM is wrong, type that too.',
    impossibleTime:
      "That time doesn't fit the other stops. Leave it blank, and explain in the note.",
  },
  dailyLimit: {
    // A server can raise this limit, so the sentence has no number.
    route: 'You have added all the routes that one day allows. Send this one on another day.',
    vote: overLimit('vote'),
    report: overLimit('report'),
    edit: overLimit('edit'),
    appeal: 'A blocked phone can send one message a day. Send this one again on another day.',
    address: 'Too much has been sent from this network today. Send this one again on another day.',
  },
  names: {
    unknown: 'No route uses this place. Choose it again.',
    unchanged: 'That is its name already.',
    sameTown: "That is the town's own name in Hindi, so the two can't be parted.",
    isMerge: 'Another place has this name, so this would merge the two. Check it again.',
    repeatedStop: 'A route calls at both places, so merging them would put a stop on it twice.',
  },
  request: {
    searchTooLong: `Keep it to ${LIMITS.searchText} characters.`,
    notModerator: 'Only a moderator can do this.',
    blocked:
      'A moderator has blocked this phone from posting, under the rules for posting. You can still look up buses.',
    idTaken: 'Something else already has this id. Send it again as a new one.',
  },
};

const codes = new Map(
  Object.entries(PROBLEMS).flatMap(([subject, problems]) =>
    Object.entries(problems).map(([name, sentence]) => [sentence, `${subject}.${name}`])
  )
);

/** The code of one of these sentences, such as "stop.repeated". */
export const problemCodeOf = (sentence) => codes.get(sentence);
