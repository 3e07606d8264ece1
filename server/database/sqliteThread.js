// A thread's whole work: runs each query that it is sent, and closes on a message with none.

import { parentPort, workerData as path } from 'node:worker_threads';

import { connect } from './sqliteFile.js';

let connection;

parentPort.on('message', (query) => {
  try {
    connection ??= connect(path);
    parentPort.postMessage({ result: query ? connection.run(query) : connection.close() });
  } catch ({ message, code }) {
    parentPort.postMessage({ error: { message, code } });
  }
});
