import * as z from 'zod';

import { withoutShouting } from '../capitals.js';
import { hasContactDetails } from '../contactDetails.js';
import { LIMITS } from '../limits.js';
import { normalizeName, tidyName, tidyPlaceName } from '../names.js';
import { PROBLEMS } from '../problems.js';
import { findState } from '../states.js';

const length = (text) => [...text].length;

// Control characters and halves of surrogate pairs can't be stored alike in every database.
const isStorable = (text) => !/[^\P{Cc}\n\t]|\p{Cs}/u.test(text);

const text = (problems, tidy, max) =>
  z
    .string({ error: problems.missing })
    .overwrite(tidy)
    .refine(isStorable, { error: problems.hiddenCharacters, abort: true })
    .refine((value) => length(value) <= max, problems.tooLong);

/** One line of text, trimmed, with single spaces. */
export const lineField = (problems, max) => text(problems, tidyName, max);

/** Text that may have several lines, whichever way they were ended. */
export const paragraphField = (problems, max) =>
  text(problems, (value) => value.replace(/\r\n?/g, '\n').trim(), max);

const forEveryoneToSee = (field, problems) =>
  field.refine((value) => !hasContactDetails(value), problems.contactDetails);

export const operatorNameField = forEveryoneToSee(
  lineField(PROBLEMS.operatorName, LIMITS.operatorName),
  PROBLEMS.operatorName
);

export const nameField = (problems) =>
  forEveryoneToSee(
    text(problems, (name) => withoutShouting(tidyPlaceName(name)), LIMITS.nameMax),
    problems
  )
    .refine((value) => length(value) >= LIMITS.nameMin, {
      error: problems.tooShort,
      abort: true,
    })
    .refine((value) => /[\p{L}\p{N}]/u.test(normalizeName(value)), problems.noLetter);

export const stateField = z
  .string({ error: PROBLEMS.state.missing })
  .overwrite((value) => findState(value) ?? value)
  .refine(findState, PROBLEMS.state.unknown);

export const uuidField = z.guid({ error: 'This must be a UUID.' }).toLowerCase();

const TIME = /^([01]\d|2[0-3]):[0-5]\d$/;

export const isTime = (value) => TIME.test(value);

export const timeField = z
  .string({ error: PROBLEMS.time.missing })
  .trim()
  .regex(TIME, PROBLEMS.time.unreadable);
