// Draws the app's icons from the shapes below. Run it after changing them, and commit the pictures.

import { chromium } from '@playwright/test';
import { fileURLToPath } from 'node:url';

import { launchOptions } from '../e2e/support/chromium.js';

const RED = '#B3172B';
const AMBER = '#F5C04E';

// A bus from the front, with a clock in its windscreen, on a grid of 100 around the origin.
const BODY = `
  <rect x="-36" y="-46" width="72" height="80" rx="13" />
  <rect x="-30" y="26" width="15" height="20" rx="5" />
  <rect x="15" y="26" width="15" height="20" rx="5" />
  <rect x="-46" y="-26" width="7" height="18" rx="3.5" />
  <rect x="39" y="-26" width="7" height="18" rx="3.5" />`;

const OPENINGS = `
  <rect x="-29" y="-37" width="58" height="44" rx="7" />
  <circle cx="-22" cy="20.5" r="5.5" />
  <circle cx="22" cy="20.5" r="5.5" />
  <rect x="-10" y="18" width="20" height="5" rx="2.5" />`;

const FACE = '<circle cy="-15" r="17" />';

const HANDS = `<path d="M0-26v11l7.5 5" fill="none" stroke-width="4"
  stroke-linecap="round" stroke-linejoin="round" />`;

/** What is cut out stays clear, since Android reads only the outline of a one-colour icon. */
const bus = (clockColor) => `
  <mask id="bus">
    <g fill="white">${BODY}</g><g fill="black">${OPENINGS}</g>
    <g fill="white">${FACE}</g><g stroke="black">${HANDS}</g>
  </mask>
  <g mask="url(#bus)"><g fill="white">${BODY}</g><g fill="${clockColor}">${FACE}</g></g>`;

// `scale` is the share of the picture that the grid takes. Android may crop an adaptive icon to
// a circle three fifths as wide.
const PICTURES = {
  icon: { size: 1024, scale: 0.72, clockColor: AMBER, corner: 0 },
  favicon: { size: 96, scale: 0.84, clockColor: AMBER, corner: 20 },
  'adaptive-icon': { size: 1024, scale: 0.5, clockColor: AMBER },
  'monochrome-icon': { size: 1024, scale: 0.5, clockColor: 'white' },
  'notification-icon': { size: 96, scale: 0.96, clockColor: 'white' },
  'icon-192': { size: 192, scale: 0.76, clockColor: AMBER, corner: 20, folder: 'public' },
  'icon-512': { size: 512, scale: 0.76, clockColor: AMBER, corner: 20, folder: 'public' },
  'icon-maskable': { size: 512, scale: 0.64, clockColor: AMBER, corner: 0, folder: 'public' },
};

const ground = (corner) =>
  `<rect x="-50" y="-50" width="100" height="100" rx="${corner}" fill="${RED}" />`;

const drawing = ({ scale, clockColor, corner }) => `
  <svg viewBox="-50 -50 100 100" style="position: fixed; inset: 0">
    ${corner === undefined ? '' : ground(corner)}
    <g transform="scale(${scale})">${bus(clockColor)}</g>
  </svg>`;

const browser = await chromium.launch(launchOptions);
const page = await browser.newPage();
for (const [name, picture] of Object.entries(PICTURES)) {
  await page.setViewportSize({ width: picture.size, height: picture.size });
  await page.setContent(drawing(picture));
  const { folder = 'assets' } = picture;
  const path = fileURLToPath(new URL(`../app/${folder}/${name}.png`, import.meta.url));
  // Apple refuses an icon that has an alpha channel.
  await page.screenshot({ path, omitBackground: picture.corner !== 0 });
}
await browser.close();
