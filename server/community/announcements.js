import { randomUUID } from 'node:crypto';

const LISTED = 50;

const announcements = (db) =>
  db.selectFrom('announcements').select(['id', 'title', 'body', 'createdAt']);

export const listAnnouncements = (db) =>
  announcements(db).orderBy('number', 'desc').limit(LISTED).execute();

/** Only stores it. The push sender finds it by its cursor, which starts before every token. */
export const postAnnouncement = async (change, { id = randomUUID(), title, body }) => {
  const stored = await announcements(change.db).where('id', '=', id).executeTakeFirst();
  if (stored) return { announcement: stored, isNew: false };
  const announcement = { id, title, body, createdAt: change.time };
  await change.db
    .insertInto('announcements')
    .values({ ...announcement, number: change.number, pushCursor: '' })
    .execute();
  return { announcement, isNew: true };
};
