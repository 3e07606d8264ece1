import { randomUUID } from 'expo-crypto';
import * as z from 'zod';

import { storedAtLaunch } from './disk';
import { save } from './saved';

const KEY = 'install';

let installId;

/** Makes the install ID on first launch. It is on the disk before any request can carry it. */
export const openInstall = async () => {
  const stored = z.object({ installId: z.guid() }).safeParse(storedAtLaunch().own.get(KEY)).data;
  const install = stored ?? { installId: randomUUID() };
  if (!stored) await save(KEY, install);
  installId = install.installId;
};

export const currentInstallId = () => installId;
