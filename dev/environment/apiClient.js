/** Sends JSON, and rejects with the problem's detail unless the answer is a success. */
export async function sendJson(url, { method = 'GET', headers, body } = {}) {
  const response = await fetch(url, {
    method,
    headers: { 'Content-Type': 'application/json', ...headers },
    body: body && JSON.stringify(body),
  });
  const text = await response.text();
  if (!response.ok) {
    throw new Error(`${method} ${url} answered ${response.status}: ${text}`);
  }
  return text ? JSON.parse(text) : null;
}

/** Signs in to `server` by e-mailed code, and returns a REST client for the user's first or named organisation. */
export async function signInClient(server, email, organisationName) {
  const post = (path, body) => sendJson(server.apiUrl + path, { method: 'POST', body });
  const code = await server.receiveSignInCode(email, () => post('/auth/start', { email }));
  const { accessToken } = await post('/auth/verify', { email, code });
  const headers = { Authorization: `Bearer ${accessToken}` };
  const memberships = await sendJson(`${server.apiUrl}/me/memberships`, { headers });
  const { membership, organisation } = memberships.find(
    (entry) => !organisationName || entry.organisation.name === organisationName,
  );
  headers['X-Organisation-Id'] = organisation.id;

  const request = (method, path, body) => sendJson(server.apiUrl + path, { method, headers, body });
  return {
    email,
    accessToken,
    headers,
    membership,
    organisation,
    get: (path) => request('GET', path),
    post: (path, body) => request('POST', path, body),
    put: (path, body) => request('PUT', path, body),
    listItems: async (path) => (await request('GET', `${path}?limit=1000`)).items,
  };
}
