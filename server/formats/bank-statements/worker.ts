// The thread that `readUpload` starts. It is bundled on its own, as dist/statement-worker.cjs.
import { parentPort, workerData } from 'node:worker_threads';
import { readStatementFile } from '.';
import { asReading, type Upload } from './read-upload';

const { name, base64, ...options } = workerData as Upload;

void readStatementFile({ name, bytes: Buffer.from(base64, 'base64') }, options)
  .then((file) => ({ file }), asReading)
  .then((reading) => parentPort!.postMessage(reading));
