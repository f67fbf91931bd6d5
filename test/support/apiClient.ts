/** A JSON client whose calls resolve to `{ status, headers, body }` for any status. */
export function createApiClient(baseUrl, token?) {
  async function sendRequest(method, path, body?, headers = {}) {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(baseUrl + path, {
      method,
      body: isJson ? JSON.stringify(body) : body,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(isJson && { 'content-type': 'application/json' }),
        ...headers,
      },
    });
    const text = await response.text();
    const hasJsonBody = text !== '' && response.headers.get('content-type')?.includes('json');
    return {
      status: response.status,
      headers: response.headers,
      body: hasJsonBody ? JSON.parse(text) : text,
    };
  }
  return {
    sendRequest,
    get: (path, headers?) => sendRequest('GET', path, undefined, headers),
    post: (path, body?, headers?) => sendRequest('POST', path, body, headers),
    put: (path, body) => sendRequest('PUT', path, body),
    patch: (path, body) => sendRequest('PATCH', path, body),
    delete: (path) => sendRequest('DELETE', path),
  };
}

export function getSuccessBody({ status, body }) {
  if (status >= 300)
    throw new Error(`Expected a 2xx status, got ${status}: ${JSON.stringify(body)}`);
  return body;
}
