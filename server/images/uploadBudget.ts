import { HttpError } from '../http/errors';

/** Bounds the bytes that unfinished uploads hold in this process's memory. */
export class UploadBudget {
  private readonly byteCountByRequest = new WeakMap<object, number>();
  private totalByteCount = 0;

  constructor(private readonly maxByteCount: number) {}

  /** Buffers `stream` for `request`. Over the budget, it drains the stream and throws 429. */
  async bufferStream(request: object, stream: AsyncIterable<Buffer>): Promise<Buffer> {
    let chunks: Buffer[] | null = [];
    for await (const chunk of stream) {
      if (!chunks) continue;
      chunks.push(chunk);
      this.byteCountByRequest.set(
        request,
        (this.byteCountByRequest.get(request) ?? 0) + chunk.length,
      );
      this.totalByteCount += chunk.length;
      if (this.totalByteCount > this.maxByteCount) {
        chunks = null;
        this.releaseRequest(request);
      }
    }
    if (chunks) return Buffer.concat(chunks);
    const message = `Uploads in progress exceed ${this.maxByteCount} bytes`;
    throw new HttpError(429, 'rate_limited', message, { retryAfterSeconds: 10 });
  }

  releaseRequest(request: object): void {
    this.totalByteCount -= this.byteCountByRequest.get(request) ?? 0;
    this.byteCountByRequest.delete(request);
  }
}
