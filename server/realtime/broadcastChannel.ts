import type { FastifyBaseLogger } from 'fastify';
import { nanoid } from 'nanoid';
import pg from 'pg';

const CHANNEL_NAME = 'aydede_realtime';
const RETRY_DELAY_MS = 500;
const BATCH_DELAY_MS = 10;

interface ChannelHandlers<Payload> {
  onPayload(payload: Payload): void;
  /** Notifications sent while the listener was disconnected are lost. */
  onReconnect(): void;
}

/** Carries payloads to the other server processes over PostgreSQL LISTEN/NOTIFY. */
export class BroadcastChannel<Payload> {
  private readonly processId = nanoid();
  private listener?: pg.Client;
  private outbox: string[] = [];
  private flushTimer?: NodeJS.Timeout;
  private reconnectTimer?: NodeJS.Timeout;
  private isStopped = false;

  constructor(
    private readonly connectionString: string,
    private readonly pool: pg.Pool,
    private readonly logger: FastifyBaseLogger,
    private readonly handlers: ChannelHandlers<Payload>,
  ) {}

  async start(): Promise<void> {
    const listener = new pg.Client({
      connectionString: this.connectionString,
      keepAlive: true,
      keepAliveInitialDelayMillis: 30_000,
    });
    this.listener = listener;
    listener.on('error', (error) => this.logger.warn({ err: error }, 'LISTEN connection failed'));
    listener.on('end', () => this.scheduleReconnect());
    listener.on('notification', (notification) => {
      const { processId, payload } = JSON.parse(notification.payload ?? '') as {
        processId: string;
        payload: Payload;
      };
      if (processId !== this.processId) this.handlers.onPayload(payload);
    });
    await listener.connect();
    await listener.query(`listen ${CHANNEL_NAME}`);
  }

  async stop(): Promise<void> {
    this.isStopped = true;
    clearTimeout(this.reconnectTimer);
    await this.flushOutbox();
    await this.listener?.end();
  }

  /** Payloads are batched because every notifying commit takes one database-wide lock. */
  sendPayload(payload: Payload): void {
    this.outbox.push(JSON.stringify({ processId: this.processId, payload }));
    this.scheduleFlush(BATCH_DELAY_MS);
  }

  private scheduleFlush(delayMs: number): void {
    if (!this.isStopped) this.flushTimer ??= setTimeout(() => void this.flushOutbox(), delayMs);
  }

  private async flushOutbox(): Promise<void> {
    clearTimeout(this.flushTimer);
    this.flushTimer = undefined;
    const batch = this.outbox.splice(0);
    if (batch.length === 0) return;
    try {
      await this.pool.query('select pg_notify($1, payload) from unnest($2::text[]) payload', [
        CHANNEL_NAME,
        batch,
      ]);
    } catch (error) {
      this.logger.warn({ err: error }, 'NOTIFY failed');
      this.outbox = batch.concat(this.outbox);
      this.scheduleFlush(RETRY_DELAY_MS);
    }
  }

  private scheduleReconnect(): void {
    if (this.isStopped) return;
    clearTimeout(this.reconnectTimer);
    this.reconnectTimer = setTimeout(() => {
      this.start().then(this.handlers.onReconnect, () => this.scheduleReconnect());
    }, RETRY_DELAY_MS);
  }
}
