import {
  detailReplySchema,
  okReplySchema,
  routeBodySchema,
  submissionBodySchema,
  voteBodySchema,
} from '@local-bus-timetable/rules';

import { isCreator, requireRoute, requireSightOf } from '../../community/access.js';
import { findBlockable } from '../../community/blocks.js';
import { isModerator } from '../../community/moderators.js';
import { findRightTime } from '../../community/reports.js';
import { deleteRoute, editRoute, submitRoute } from '../../community/submissions.js';
import { castVote, findVote } from '../../community/votes.js';
import { withWhyHidden } from '../../community/whyHidden.js';
import { writeRoutes } from '../../names/spellings.js';
import { badInput } from '../../refusal.js';
import { idParams, replies } from '../fields.js';
import { forAnyone, forInstalls } from '../guards.js';
import { sendJson } from '../send.js';

export default async (app, context) => {
  const { db, replyTexts, routesPerDay, contribute } = context;
  const oneRoute = { params: idParams, response: replies(detailReplySchema) };

  const sendDetail = async (reply, route, installId, more) => {
    const isMine = isCreator(route, installId);
    return sendJson(
      reply,
      await replyTexts.detail({ document: route.document, isMine, myVote: null, ...more })
    );
  };

  app.get(
    '/routes/:id',
    forAnyone({ summary: 'One route', ...oneRoute }),
    async ({ params, installId }, reply) => {
      const route = await requireRoute(db, params.id);
      await requireSightOf(db, route, installId);
      const [shown] = await withWhyHidden(db, [route]);
      const mayEdit = isCreator(route, installId) && route.status === 'pending';
      const [blockable] = (await isModerator(db, installId))
        ? await findBlockable(db, [route])
        : [];
      return sendDetail(reply, shown, installId, {
        myVote: (await findVote(db, route, installId))?.value ?? null,
        rightTime: mayEdit ? await findRightTime(db, route) : undefined,
        blockable,
      });
    }
  );

  app.post(
    '/routes',
    forInstalls({
      summary: 'Add a route',
      body: submissionBodySchema,
      response: replies(detailReplySchema, [200, 201]),
    }),
    async (request, reply) => {
      const { body, installId } = request;
      const { route, isNew } = await contribute(request, (change) =>
        submitRoute(change, installId, body, routesPerDay)
      );
      return sendDetail(reply.code(isNew ? 201 : 200), route, installId);
    }
  );

  app.put(
    '/routes/:id',
    forInstalls({ summary: "Edit one's own pending route", body: routeBodySchema, ...oneRoute }),
    async (request, reply) => {
      const { params, body, installId } = request;
      if (body.id && body.id !== params.id) {
        throw badInput(['id'], 'This must be the id of the route that is being edited.');
      }
      const route = await contribute(request, (change) =>
        editRoute(change, installId, params.id, body)
      );
      return sendDetail(reply, route, installId, { clearedVotes: route.clearedVotes });
    }
  );

  app.delete(
    '/routes/:id',
    forInstalls({
      summary: "Delete one's own pending route",
      params: idParams,
      response: replies(okReplySchema),
    }),
    async ({ params, installId }) => {
      await writeRoutes(context, (change) => deleteRoute(change, installId, params.id));
      return { ok: true };
    }
  );

  app.put(
    '/routes/:id/vote',
    forInstalls({ summary: 'Vote on a route', body: voteBodySchema, ...oneRoute }),
    async (request, reply) => {
      const { params, body, installId } = request;
      const route = await contribute(request, (change) =>
        castVote(change, installId, params.id, body)
      );
      return sendDetail(reply, route, installId, { myVote: body.value });
    }
  );
};
