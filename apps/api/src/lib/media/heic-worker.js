// sharp can't decode HEIC, and this decoder would block the server for seconds.
import { readFile } from 'node:fs/promises';
import { parentPort, workerData } from 'node:worker_threads';
import decode from 'heic-decode';

const [image] = await decode.all({ buffer: await readFile(workerData.path) });
if (image.width * image.height > workerData.maxPixels)
  throw new Error('Input image exceeds pixel limit');
const { width, height, data } = await image.decode();
parentPort.postMessage({ width, height, data }, [data.buffer]);
