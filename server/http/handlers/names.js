import { nameChangeBodySchema, nameChangeReplySchema } from '@local-bus-timetable/rules';

import { write } from '../../database/write.js';
import { changeName } from '../../names/change.js';
import { planChange } from '../../names/plan.js';
import { replies } from '../fields.js';
import { forModerators } from '../guards.js';

export default async (app, context) => {
  const serve = (path, summary, act) =>
    app.post(
      path,
      forModerators(context.db, {
        summary,
        body: nameChangeBodySchema,
        response: replies(nameChangeReplySchema),
      }),
      async ({ body }) => {
        const { isMerge, from, to, buses, repeatedOn } = await act(body);
        return { isMerge, from, to, buses, repeatedOn };
      }
    );

  serve('/moderation/names/preview', 'What a rename or a merge would do', (body) =>
    planChange(context.db, body)
  );
  serve('/moderation/names', 'Rename a place or a city, or merge it into another', (body) =>
    write(context, (change) => changeName(change, body))
  );
};
