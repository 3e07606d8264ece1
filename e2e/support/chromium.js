import { existsSync } from 'node:fs';
import path from 'node:path';

const onPath = process.env.PATH.split(path.delimiter)
  .flatMap((folder) =>
    ['chromium', 'chromium-browser', 'google-chrome'].map((name) => path.join(folder, name))
  )
  .find((file) => existsSync(file));

export const launchOptions = { executablePath: process.env.CHROMIUM ?? onPath };

/** A cheap Android phone in India. */
export const phoneOptions = {
  viewport: { width: 360, height: 740 },
  deviceScaleFactor: 2,
  isMobile: true,
  hasTouch: true,
  locale: 'en-IN',
  timezoneId: 'Asia/Kolkata',
};

/** "2027-01-06 06:50" on India's clock. That day is a Wednesday. */
export const indiaTime = (time) => new Date(`${time.replace(' ', 'T')}:00+05:30`);
