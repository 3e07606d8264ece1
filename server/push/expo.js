/** With the SDK's own two retries, a call still ends before its batch's claim does. */
const TIMEOUT_MS = 20_000;

/** Expo's default is four weeks, long after a strike or a closed bridge is news. */
const LIFETIME_SECONDS = 24 * 60 * 60;

const messageOf = (token, { id, title, body, createdAt }) => ({
  to: token,
  title,
  body,
  channelId: 'updates',
  // A sleeping Android phone puts off anything less.
  priority: 'high',
  ttl: LIFETIME_SECONDS,
  // For iOS, which is otherwise silent. Android takes its sound from the channel.
  sound: 'default',
  // The text is not repeated here: in Hindi, twice would pass Expo's 4,096 bytes.
  data: { announcement: { id, createdAt } },
});

const createClient = async (options) => {
  const [{ Expo }, { Agent }] = await Promise.all([import('expo-server-sdk'), import('undici')]);
  const httpAgent = new Agent({ headersTimeout: TIMEOUT_MS, bodyTimeout: TIMEOUT_MS });
  return { expo: new Expo({ ...options, httpAgent }), httpAgent };
};

/** Expo's push service. Both calls answer with a result for each delivery, in order. */
export const connectToExpo = (options) => {
  // Most days have nothing to send, so the SDK is loaded when it is first needed.
  let client;
  const connect = () => (client ??= createClient(options));

  const sendMessages = async (messages) => {
    const { expo } = await connect();
    try {
      return await expo.sendPushNotificationsAsync(messages);
    } catch (error) {
      // One token of another app would otherwise keep its whole batch from ever being sent.
      const projects = error.code === 'PUSH_TOO_MANY_EXPERIENCE_IDS' ? error.details : {};
      if (Object.keys(projects).length < 2) throw error;
      const tickets = new Map();
      for (const tokens of Object.values(projects)) {
        const own = messages.filter(({ to }) => tokens.includes(to));
        const answers = await expo.sendPushNotificationsAsync(own).catch(() => []);
        own.forEach((message, index) => tickets.set(message, answers[index]));
      }
      return messages.map((message) => tickets.get(message));
    }
  };

  return {
    send: (deliveries, announcementOf) =>
      sendMessages(deliveries.map((each) => messageOf(each.token, announcementOf(each)))),

    readReceipts: async (deliveries) => {
      const { expo } = await connect();
      const ticketIds = deliveries.map(({ ticketId }) => ticketId);
      const receipts = await expo.getPushNotificationReceiptsAsync(ticketIds);
      return ticketIds.map((ticketId) => receipts[ticketId]);
    },

    close: async () => (await client)?.httpAgent.destroy(),
  };
};
