import { announcementSchema } from '@local-bus-timetable/rules';

import { noticesReadAtState, noticesState, noticesTagState } from '@/state/atoms';
import fetchAnnouncements from '@/state/utilities/request/fetchAnnouncements';

/** A pushed notice is on the server's list too, so that list takes the place of all. */
export const refreshNotices = async ({ get, set }) => {
  const { reply, etag } = await fetchAnnouncements(get(noticesTagState));
  if (!reply) return;
  set(noticesState, reply.announcements);
  set(noticesTagState, etag);
};

export const markNoticesRead = ({ get, set }) => {
  const [newest] = get(noticesState);
  if (newest) set(noticesReadAtState, newest.createdAt);
};

/** A push can arrive twice, and after the list that holds it. */
export const receiveNotice = ({ set }, pushed) => {
  const notice = announcementSchema.safeParse(pushed).data;
  if (!notice) return;
  set(noticesState, (notices) =>
    [notice, ...notices.filter(({ id }) => id !== notice.id)].sort(
      (a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt)
    )
  );
};
