// Every message here can be shown to a rider, beside the field that it is about.

import * as z from 'zod';

import { LIMITS } from '../limits.js';
import { normalizeName, tidyName } from '../names.js';
import { findState } from '../states.js';

const length = (text) => [...text].length;

// Control characters and halves of surrogate pairs can't be stored alike in every database.
const isStorable = (text) => !/[^\P{Cc}\n\t]|\p{Cs}/u.test(text);

const text = (label, tidy, max) =>
  z
    .string({ error: `Enter ${label}.` })
    .overwrite(tidy)
    .refine(isStorable, { error: `Remove the hidden characters from ${label}.`, abort: true })
    .refine((value) => length(value) <= max, `Keep ${label} to ${max} characters.`);

/** One line of text, trimmed, with single spaces. */
export const lineField = (label, max) => text(label, tidyName, max);

/** Text that may have several lines, whichever way they were ended. */
export const paragraphField = (label, max) =>
  text(label, (value) => value.replace(/\r\n?/g, '\n').trim(), max);

export const nameField = (label) =>
  lineField(label, LIMITS.nameMax)
    .refine((value) => length(value) >= LIMITS.nameMin, {
      error: `Give ${label} at least ${LIMITS.nameMin} characters.`,
      abort: true,
    })
    .refine(
      (value) => /[\p{L}\p{N}]/u.test(normalizeName(value)),
      `Put a letter or a digit in ${label}.`
    );

export const stateField = z
  .string({ error: 'Choose a state.' })
  .overwrite((value) => findState(value) ?? value)
  .refine(findState, "Name one of India's states or union territories, in English.");

export const uuidField = z.guid({ error: 'This must be a UUID.' }).toLowerCase();

export const timeField = z
  .string({ error: 'Enter a time.' })
  .trim()
  .regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'Enter a 24-hour time, such as 07:30 or 18:05.');
