// JavaScript, because Node 20 does not apply the tsx loader to worker threads.
import { parentPort, workerData } from 'node:worker_threads';
import heicDecoder from 'heic-decode';

const { bytes, maxPixelCount } = workerData;
const [image] = await heicDecoder.all({ buffer: bytes });
// The first image of a file can differ from the primary image, which the caller measured.
if (image.width * image.height > maxPixelCount)
  throw new RangeError(`The first image has more than ${maxPixelCount} pixels`);
const pixels = await image.decode();
parentPort.postMessage(pixels, [pixels.data.buffer]);
