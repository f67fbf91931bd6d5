import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';

/**
 * An OpenAI-compatible endpoint on loopback. Each request takes the next item of `replies`: an
 * object is the model's JSON output, and a function handles the HTTP response itself.
 */
export async function startFakeModelServer() {
  const requests = [];
  const replies = [];
  const server = createServer(async (request, response) => {
    requests.push(await json(request));
    const reply = replies.shift();
    if (typeof reply === 'function') return reply(response);
    const message = { role: 'assistant', content: JSON.stringify(reply) };
    response.setHeader('content-type', 'application/json');
    response.end(JSON.stringify({ choices: [{ message, finish_reason: 'stop' }] }));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${server.address().port}/v1`,
    requests,
    setReplies(...nextReplies) {
      requests.length = 0;
      replies.splice(0, replies.length, ...nextReplies);
    },
    stop() {
      server.close();
      server.closeAllConnections();
    },
  };
}
