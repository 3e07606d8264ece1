import { inChunks } from '../database/chunks.js';

/** An install has one token, and a token one install: a reinstalled app keeps its token. */
export const saveToken = async (change, installId, token) => {
  await change.db
    .deleteFrom('pushTokens')
    .where((eb) => eb.or([eb('token', '=', token), eb('installId', '=', installId)]))
    .execute();
  await change.db.insertInto('pushTokens').values({ token, installId }).execute();
};

export const removeTokens = (db, tokens) =>
  inChunks(tokens, (chunk) => db.deleteFrom('pushTokens').where('token', 'in', chunk));
