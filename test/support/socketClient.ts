import { once } from 'node:events';
import WebSocket from 'ws';

/** Opens `/ws` with `token` and resolves once the server has accepted or closed the socket. */
export async function openSocket(serverUrl, token) {
  const socket = new WebSocket(`${serverUrl.replace('http', 'ws')}/ws`);
  const messages = [];
  socket.on('message', (data) => messages.push(JSON.parse(data)));
  const closeCode = new Promise((resolve) => socket.once('close', resolve));
  await once(socket, 'open');
  socket.send(JSON.stringify({ type: 'auth', token }));
  await Promise.race([once(socket, 'message'), closeCode]);
  return { socket, messages, closeCode };
}
