// What was typed into the route form and not saved, newest first. A form is known by its `purpose`,
// and by the route or the search that it is `about`.

import * as z from 'zod';

const placeSchema = z.object({ name: z.string(), city: z.string(), state: z.string() });

const storedDraft = z.object({
  id: z.string().optional(),
  purpose: z.string(),
  about: z.string(),
  values: z.object({
    operatorName: z.string(),
    daysOfService: z.int(),
    times: z.string().optional(),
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

/** Release 1.1 kept one draft for each form, with no id, and another trip as a whole route. */
export const routeDraftSchema = storedDraft.transform((draft) => {
  const { purpose, about, id = `${purpose} ${about}`, values } = draft;
  const isOneTrip = ['like', 'back'].includes(purpose) && values.times === undefined;
  return { ...draft, id, purpose: isOneTrip ? 'add' : purpose };
});

/** A link names a draft by its `id`, or else by its form. A blank form takes up any new route. */
export const findDraft = (drafts, { id, purpose, about }) =>
  drafts.find((draft) =>
    id ? draft.id === id : draft.purpose === purpose && (!about || draft.about === about)
  );

export const withoutDraft = (drafts, { id }) => drafts.filter((draft) => draft.id !== id);

/** The values are copied, as the form goes on changing its own. */
export const withDraft = (drafts, draft) => [
  routeDraftSchema.parse(draft),
  ...withoutDraft(drafts, draft),
];
