import { randomUUID } from 'expo-crypto';
import * as z from 'zod';

import { INSTALL_KEY, storedAtLaunch } from './disk';
import { storeOwn } from './ownData';

let installId;

/** Makes the install ID on first launch. It is on the disk before any request can carry it. */
export const openInstall = async () => {
  const stored = z
    .object({ installId: z.guid() })
    .safeParse(storedAtLaunch().own.get(INSTALL_KEY)).data;
  const install = stored ?? { installId: randomUUID() };
  if (!stored) await storeOwn(INSTALL_KEY, install);
  installId = install.installId;
};

export const currentInstallId = () => installId;
