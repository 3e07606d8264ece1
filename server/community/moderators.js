export const isModerator = async (db, installId) => {
  if (!installId) return false;
  const query = db.selectFrom('moderators').selectAll().where('installId', '=', installId);
  return Boolean(await query.executeTakeFirst());
};

export const addModerator = (db, installId) =>
  db
    .insertInto('moderators')
    .values({ installId })
    .onConflict((row) => row.doNothing())
    .execute();

/** Says whether the install was a moderator. */
export const removeModerator = async (db, installId) => {
  const query = db.deleteFrom('moderators').where('installId', '=', installId);
  return (await query.executeTakeFirst()).numDeletedRows > 0;
};

export const listModerators = async (db) => {
  const rows = await db.selectFrom('moderators').selectAll().orderBy('installId').execute();
  return rows.map(({ installId }) => installId);
};
