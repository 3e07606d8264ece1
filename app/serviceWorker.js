// Keeps the web app's own files, so that it opens at once, and with no network. Every other
// request, the API's above all, goes to the server as if this were not here.
// scripts/buildWeb.js bundles it, and fills in FILES.
/* global FILES, self */

import { createHandlerBoundToURL, precacheAndRoute } from 'workbox-precaching';
import { registerRoute } from 'workbox-routing';

import screenPaths from './src/screenPaths.json';

const SCREEN = new RegExp(
  `^/(${Object.values(screenPaths).join('|').replace(/:\w+/g, '[^/]+')})/?$`
);

precacheAndRoute(FILES);

registerRoute(
  ({ request, url }) => request.mode === 'navigate' && SCREEN.test(url.pathname),
  createHandlerBoundToURL('/index.html')
);

// Once all of its files are here, a new version doesn't wait for the old one's tabs to close.
self.addEventListener('install', () => self.skipWaiting());
self.addEventListener('activate', (event) => event.waitUntil(self.clients.claim()));
