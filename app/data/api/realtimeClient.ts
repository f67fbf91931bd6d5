import { SOCKET_UNAUTHORIZED_CODE, type ServerMessage } from '@aydede/core/realtime';
import { Emitter } from '../emitter';
import { RetryingTask } from '../sync/retryingTask';
import type { TokenManager } from './tokenManager';

const CONNECT_TIMEOUT_MS = 15_000;
/** Spreads the reconnections that follow a server restart. */
const MAX_RECONNECT_JITTER_MS = 1500;

/** The `/ws` connection. It emits `ready` after every successful connection. */
export class RealtimeClient {
  readonly messages = new Emitter<ServerMessage>();
  private readonly connectTask = new RetryingTask(() => this.openSocket());
  private socket?: WebSocket;
  private wasRefused = false;
  private isClosed = false;

  constructor(
    private readonly apiUrl: string,
    private readonly tokens: TokenManager,
  ) {}

  /** Replaces any open socket: after a suspension it can be dead without a close event. */
  connect(): void {
    void this.connectTask.requestRun();
  }

  close(): void {
    this.isClosed = true;
    this.connectTask.stop();
    this.socket?.close();
  }

  private async openSocket(): Promise<void> {
    const token = await (this.wasRefused ? this.tokens.renewToken() : this.tokens.getValidToken());
    if (this.isClosed) return;
    this.socket?.close();
    const socket = new WebSocket(`${this.apiUrl.replace(/^http/, 'ws')}/ws`);
    this.socket = socket;
    await this.authenticateSocket(socket, token);
    socket.addEventListener('close', () => {
      const reconnectIfCurrent = () => this.socket === socket && this.connect();
      if (!this.isClosed) setTimeout(reconnectIfCurrent, Math.random() * MAX_RECONNECT_JITTER_MS);
    });
  }

  private authenticateSocket(socket: WebSocket, token: string): Promise<void> {
    return new Promise((resolve, reject) => {
      const timer = setTimeout(
        () => reject(new Error(`No socket message within ${CONNECT_TIMEOUT_MS} ms`)),
        CONNECT_TIMEOUT_MS,
      );
      socket.onopen = () => socket.send(JSON.stringify({ type: 'auth', token }));
      socket.onmessage = ({ data }) => {
        clearTimeout(timer);
        resolve();
        this.messages.emit(JSON.parse(data as string) as ServerMessage);
      };
      socket.onclose = ({ code }) => {
        clearTimeout(timer);
        this.wasRefused = code === SOCKET_UNAUTHORIZED_CODE;
        reject(new Error(`Socket closed with code ${code}`));
      };
    });
  }
}
