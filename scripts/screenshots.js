// Takes the README's screenshots from the built web app, on the demo's buses.

import { chromium } from '@playwright/test';
import { fileURLToPath } from 'node:url';

import { CLI, startServer } from '../bench/measure.js';
import { indiaTime, launchOptions, phoneOptions } from '../e2e/support/chromium.js';

const server = await startServer([CLI, 'demo']);
const browser = await chromium.launch(launchOptions);
const page = await browser.newPage({
  ...phoneOptions,
  baseURL: server.url,
  serviceWorkers: 'block',
});
await page.clock.install({ time: indiaTime('2027-01-06 08:22') });

// The pictures are of one morning, whatever the server's clock says.
await page.route('**/*', async (route) => {
  const response = await route.fetch();
  const { date, 'content-encoding': encoding, ...headers } = response.headers();
  await route.fulfill({ response, headers });
});

const open = async (link) => {
  await page.goto(link);
  await page
    .getByTestId(/^(departure-row|destination-group)$/)
    .first()
    .waitFor();
};

const shoot = async (name) => {
  await page.waitForTimeout(800);
  await page.screenshot({
    path: fileURLToPath(new URL(`../docs/screenshots/${name}.png`, import.meta.url)),
  });
};

await open('/results?from=Ranchi&to=Hazaribagh');
await open('/city/Dumka');
await shoot('city-departures');
await open('/results?from=Dumka&to=Deoghar');
await shoot('results');
await page.getByTestId('next-bus').click();
await shoot('route-detail');
await page.goBack();
await page.getByRole('button', { name: 'Pin this search' }).click();
await page.goto('/');
await page
  .getByTestId('pinned-search')
  .getByText(/last\s/)
  .nth(1)
  .waitFor();
await shoot('home');
await page.getByRole('button', { name: /^Change the language/ }).click();
await page.mouse.move(0, 0);
await shoot('home-hindi');

await page.unrouteAll({ behavior: 'ignoreErrors' });
await browser.close();
await server.stop();
