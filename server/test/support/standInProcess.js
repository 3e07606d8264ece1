// Runs the stand-in for tests that can't import it. Prints its address, and ends with its stdin.

import { once } from 'node:events';

import { startStandIn } from './standIn.js';

const standIn = await startStandIn();
console.log(standIn.url);
await once(process.stdin.resume(), 'end');
await standIn.close();
