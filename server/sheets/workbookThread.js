// A thread's whole work: reads a workbook's tabs.

import { parentPort, workerData as bytes } from 'node:worker_threads';
import readExcelFile from 'read-excel-file/node';

parentPort.postMessage(await readExcelFile(Buffer.from(bytes)));
