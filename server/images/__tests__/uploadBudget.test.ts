import { Readable } from 'node:stream';
import { expect, it } from 'vitest';
import { UploadBudget } from '../uploadBudget';

const createStream = (byteCount) => Readable.from([Buffer.alloc(byteCount)]);

it('refuses a stream that does not fit beside an unfinished upload', async () => {
  const budget = new UploadBudget(100);
  await budget.bufferStream({}, createStream(60));
  await expect(budget.bufferStream({}, createStream(60))).rejects.toMatchObject({
    statusCode: 429,
  });
});

it('accepts a stream after the earlier upload is released', async () => {
  const budget = new UploadBudget(100);
  const request = {};
  await budget.bufferStream(request, createStream(60));
  budget.releaseRequest(request);
  expect(await budget.bufferStream({}, createStream(100))).toHaveLength(100);
});
