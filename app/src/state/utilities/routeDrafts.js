// What was typed into the route form and not saved, newest first. A form is known by its `purpose`,
// and by the route or the search that it is `about`.

import * as z from 'zod';

const MAX_DRAFTS = 5;

const placeSchema = z.object({ name: z.string(), city: z.string(), state: z.string() });

export const routeDraftSchema = z.object({
  purpose: z.string(),
  about: z.string(),
  values: z.object({
    operatorName: z.string(),
    daysOfService: z.int(),
    stops: z
      .array(
        z.object({
          place: placeSchema.partial({ city: true, state: true }).optional(),
          time: z.string(),
          dayOffset: z.int(),
          isUntimed: z.boolean(),
        })
      )
      .min(1),
  }),
});

const isOf = (form) => (draft) => draft.purpose === form.purpose && draft.about === form.about;

const isNewRoute = ({ purpose }) => purpose !== 'edit' && purpose !== 'copy';

/** A blank form takes up any new route, since she may not find her way back to where she began it. */
export const findDraft = (drafts, form) => drafts.find(form.about ? isOf(form) : isNewRoute);

export const withoutDraft = (drafts, form) =>
  drafts.some(isOf(form)) ? drafts.filter((draft) => !isOf(form)(draft)) : drafts;

/** The values are copied, as the form goes on changing its own. */
export const withDraft = (drafts, draft) =>
  [routeDraftSchema.parse(draft), ...withoutDraft(drafts, draft)].slice(0, MAX_DRAFTS);
