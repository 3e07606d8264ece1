import { waitFor } from '@testing-library/react-native';

import { fromMenu, myInstallId } from './contribute';
import { phone } from './phone';
import { server } from './server';

/** Restarts the running app as a moderator's, at a link if one is given. */
export const becomeModerator = async (link) => {
  await server.control('moderator', { installId: await myInstallId() });
  await phone.restart(link);
  await waitFor(async () => expect((await phone.stored('config')).isModerator).toBe(true));
};

export const openQueue = async () => {
  await becomeModerator();
  await fromMenu('Moderator queue');
};
