import {
  SOCKET_UNAUTHORIZED_CODE,
  socketAuthSchema,
  type ServerMessage,
} from '@aydede/core/realtime';
import type { WebSocket } from '@fastify/websocket';
import type { ServerArea } from '../area';
import { verifyAccessToken } from '../auth/sessions';
import type { ServerContext } from '../context';

const AUTH_TIMEOUT_MS = 10_000;
const HEARTBEAT_INTERVAL_MS = 30_000;

async function authenticateSocket(
  context: ServerContext,
  socket: WebSocket,
  firstMessage: string,
): Promise<void> {
  const { token } = socketAuthSchema.parse(JSON.parse(firstMessage));
  const identity = await verifyAccessToken(context, token);
  if (socket.readyState !== socket.OPEN) return;
  context.realtime.addSocket(identity, socket);
  socket.send(JSON.stringify({ type: 'ready' } satisfies ServerMessage));
}

export const realtimeArea: ServerArea = {
  registerRoutes(app, context) {
    const socketsAwaitingPong = new WeakSet<WebSocket>();

    app.get('/ws', { websocket: true, config: { isPublic: true } }, (socket) => {
      const rejectSocket = () => socket.close(SOCKET_UNAUTHORIZED_CODE);
      const authTimer = setTimeout(rejectSocket, AUTH_TIMEOUT_MS).unref();
      socket.on('pong', () => socketsAwaitingPong.delete(socket));
      socket.once('message', (data) => {
        clearTimeout(authTimer);
        authenticateSocket(context, socket, data.toString()).catch(rejectSocket);
      });
    });

    const heartbeatTimer = setInterval(() => {
      for (const socket of app.websocketServer.clients) {
        if (socketsAwaitingPong.has(socket)) {
          socket.terminate();
        } else {
          socketsAwaitingPong.add(socket);
          socket.ping();
        }
      }
    }, HEARTBEAT_INTERVAL_MS);
    app.addHook('onClose', async () => clearInterval(heartbeatTimer));
  },
};
