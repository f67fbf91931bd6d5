import { SOCKET_UNAUTHORIZED_CODE, type ServerMessage } from '@aydede/core/realtime';
import type { WebSocket } from '@fastify/websocket';
import type { FastifyBaseLogger } from 'fastify';
import type { Pool } from 'pg';
import type { Identity } from '../auth/accessTokens';
import { BroadcastChannel } from './broadcastChannel';

const SERVICE_RESTART_CODE = 1012;

type Command =
  | { type: 'send'; userIds: string[]; message: ServerMessage }
  | { type: 'disconnect'; userId: string; sessionId?: string };

interface Connection {
  socket: WebSocket;
  sessionId: string;
}

/** Delivers messages to users' sockets, on this process and on all others. */
export class RealtimeHub {
  private readonly connectionsByUser = new Map<string, Set<Connection>>();
  private readonly channel: BroadcastChannel<Command>;

  constructor(connectionString: string, pool: Pool, logger: FastifyBaseLogger) {
    this.channel = new BroadcastChannel<Command>(connectionString, pool, logger, {
      onPayload: (command) => this.executeCommand(command),
      onReconnect: () => this.restartSockets(),
    });
  }

  start(): Promise<void> {
    return this.channel.start();
  }

  stop(): Promise<void> {
    return this.channel.stop();
  }

  addSocket({ userId, sessionId }: Identity, socket: WebSocket): void {
    const connections = this.connectionsByUser.get(userId) ?? new Set();
    const connection = { socket, sessionId };
    this.connectionsByUser.set(userId, connections.add(connection));
    socket.once('close', () => {
      connections.delete(connection);
      if (connections.size === 0) this.connectionsByUser.delete(userId);
    });
  }

  /** Call after the transaction has committed, because receivers query at once. */
  publish(userIds: string[], message: ServerMessage): void {
    this.dispatchCommand({ type: 'send', userIds: [...new Set(userIds)], message });
  }

  /** Closes the sockets of `sessionId`, or all sockets of `userId` if it is omitted. */
  disconnect(userId: string, sessionId?: string): void {
    this.dispatchCommand({ type: 'disconnect', userId, sessionId });
  }

  private dispatchCommand(command: Command): void {
    this.executeCommand(command);
    this.channel.sendPayload(command);
  }

  private executeCommand(command: Command): void {
    if (command.type === 'send') {
      const text = JSON.stringify(command.message);
      for (const userId of command.userIds) {
        this.connectionsByUser.get(userId)?.forEach(({ socket }) => socket.send(text));
      }
      return;
    }
    for (const { socket, sessionId } of this.connectionsByUser.get(command.userId) ?? []) {
      if (!command.sessionId || command.sessionId === sessionId)
        socket.close(SOCKET_UNAUTHORIZED_CODE);
    }
  }

  /** Makes every client reconnect, authenticate and sync, which recovers any missed command. */
  private restartSockets(): void {
    for (const connections of this.connectionsByUser.values()) {
      connections.forEach(({ socket }) => socket.close(SERVICE_RESTART_CODE));
    }
  }
}
