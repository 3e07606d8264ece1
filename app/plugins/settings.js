// What a build reads from its environment. docs/building-for-phones.md describes each setting.

const { parseArgs } = require('node:util');
const z = require('zod');

const httpsAddress = z.url({
  protocol: /^https$/,
  error: 'must be an HTTPS address, such as https://buses.example.org',
});

const SETTINGS = z.object({
  APP_ID: z
    .string()
    .regex(/^[a-z][a-z\d]*(\.[a-z][a-z\d]*)+$/i, 'must look like org.example.buses')
    .default('app.localbus.timetable'),
  ANDROID_STORE_URL: httpsAddress.optional(),
  IOS_STORE_URL: httpsAddress.optional(),
  PUSH_PROJECT_ID: z.guid("must be the UUID of the app's project at Expo").optional(),
  GOOGLE_SERVICES_FILE: z.string().optional(),
});

const RELEASE_SETTINGS = SETTINGS.extend({ EXPO_PUBLIC_SERVER_URL: httpsAddress });

/**
 * Whether Expo's command makes a release bundle for phones. Gradle and Xcode run `export:embed`.
 * NODE_ENV can't tell: it is "production" for the web too, and a shell may set it to anything.
 */
const isPhoneRelease = ([command, ...args]) => {
  const read = (options) => parseArgs({ args, options, strict: false }).values;
  if (command === 'export:embed') {
    const { dev } = read({ dev: { type: 'string' } });
    return dev !== 'true';
  }
  const { platform = ['all'], dev } = read({
    platform: { type: 'string', short: 'p', multiple: true },
  });
  return command === 'export' && !dev && platform.some((name) => name !== 'web');
};

/** An empty setting is the same as none. */
const readSettings = (environment, commandLine) => {
  const given = Object.entries(environment).map(([name, text]) => [name, text.trim() || undefined]);
  const isRelease = isPhoneRelease(commandLine);
  const { data, error } = (isRelease ? RELEASE_SETTINGS : SETTINGS).safeParse(
    Object.fromEntries(given)
  );
  if (!error) return data;
  const [{ path, message }] = error.issues;
  // Expo prints an error's stack, which would bury the one line that matters.
  throw Object.assign(new Error(`${path[0]} ${message}.`), { stack: '' });
};

module.exports = { readSettings };
