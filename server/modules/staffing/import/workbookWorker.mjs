// Plain JavaScript, so that the same file runs as a worker in development, in tests and in the build.
import {Buffer} from 'node:buffer';
import {parentPort, workerData} from 'node:worker_threads';
import readXlsxFile from 'read-excel-file/node';

parentPort.postMessage(await readXlsxFile(Buffer.from(workerData)));
