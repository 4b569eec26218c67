// An in-memory stand-in for the server's sign-in, sync and change routes. It has no business rules of its
// own: a change has the effect of its projection in the app, and everyone sees every document.
import { randomInt, randomUUID } from 'node:crypto';

import { createSeedDocuments } from './seed';
import { projectChanges } from '../../src/domain/projections';
import { applySyncPage, getDocument, listDocuments } from '../../src/domain/replica';

function buildProblem(status, code, params = {}) {
  return { status, body: { status, code, params, detail: code } };
}

/** What the real server adds when it applies a change. */
function finaliseDocument({ isPending, expectedStatus, ...document }, version) {
  if (!expectedStatus) return document;
  const sentAt = expectedStatus === 'sent' ? new Date().toISOString() : null;
  return { ...document, status: expectedStatus, sentAt, number: document.number ?? `F-${version}` };
}

export function createFakeBackend({ documents = createSeedDocuments(), pageSize = 100, onSignInCode } = {}) {
  const switches = { delayMilliseconds: 0, isOffline: false, refusalCode: null, losesResponses: false };
  const codesByEmail = new Map();
  const emailsByToken = new Map();
  const resultsByChangeId = new Map();
  // Every write, in order. A cursor is an index into it.
  const feed = [];
  let collections = {};

  function writeDocuments(documentsByCollection, tombstones = []) {
    collections = applySyncPage(collections, { documents: documentsByCollection, tombstones });
    feed.push(...tombstones.map((tombstone) => ({ tombstone })));
    for (const [collection, list] of Object.entries(documentsByCollection)) {
      feed.push(...list.map((document) => ({ collection, document })));
    }
  }

  const listMemberships = (email) =>
    listDocuments(collections, 'memberships').filter((member) => member.email === email && member.active);

  function issueTokens(email) {
    const tokens = { accessToken: randomUUID(), refreshToken: randomUUID() };
    Object.values(tokens).forEach((token) => emailsByToken.set(token, email));
    return tokens;
  }

  function applyChange(change, membership) {
    if (switches.refusalCode) {
      return { id: change.id, status: 'refused', error: buildProblem(409, switches.refusalCode).body };
    }
    const projected = projectChanges(collections, [change], {
      membership,
      organisation: getDocument(collections, 'organisations', membership.orgId),
    });
    for (const collection of Object.keys(projected).filter((name) => projected[name] !== collections[name])) {
      const changed = listDocuments(projected, collection).filter((document) => document.isPending);
      const removed = listDocuments(collections, collection).filter(
        ({ id }) => !getDocument(projected, collection, id),
      );
      writeDocuments(
        { [collection]: changed.map((document) => finaliseDocument(document, feed.length)) },
        removed.map(({ id }) => ({ collection, docId: id })),
      );
    }
    return { id: change.id, status: 'applied', syncVersion: feed.length };
  }

  function readFeed(since) {
    const end = Math.min(Number(since ?? 0) + pageSize, feed.length);
    const entries = feed.slice(Number(since ?? 0), end);
    const pageDocuments = {};
    for (const { collection, document } of entries.filter(
      (entry) => entry.document && getDocument(collections, entry.collection, entry.document.id),
    )) {
      (pageDocuments[collection] ??= []).push(document);
    }
    return {
      cursor: String(end),
      hasMore: end < feed.length,
      reset: since === null,
      syncVersion: end,
      serverTime: new Date().toISOString(),
      articleCount: since === null ? listDocuments(collections, 'articles').length : null,
      tombstones: entries.flatMap((entry) => entry.tombstone ?? []),
      documents: pageDocuments,
    };
  }

  const publicRoutes = {
    'POST /auth/start'({ body: { email } }) {
      if (listMemberships(email).length > 0) {
        codesByEmail.set(email, String(randomInt(100_000, 1_000_000)));
        onSignInCode?.(email, codesByEmail.get(email));
      }
      return { status: 204 };
    },
    'POST /auth/verify'({ body: { email, code } }) {
      if (codesByEmail.get(email) !== code) return buildProblem(400, 'invalid_code');
      codesByEmail.delete(email);
      const [{ userId, displayName }] = listMemberships(email);
      return {
        status: 200,
        body: { ...issueTokens(email), user: { id: userId, email, displayName, language: 'en' } },
      };
    },
    'POST /auth/refresh': ({ body }) =>
      emailsByToken.has(body.refreshToken)
        ? { status: 200, body: issueTokens(emailsByToken.get(body.refreshToken)) }
        : buildProblem(401, 'invalid_token'),
    'POST /auth/sign-out'({ body }) {
      emailsByToken.delete(body.refreshToken);
      return { status: 204 };
    },
  };

  const memberRoutes = {
    'GET /sync': ({ query }) => ({ status: 200, body: readFeed(query.get('since')) }),
    'POST /changes'({ body, membership }) {
      for (const change of body.changes.filter(({ id }) => !resultsByChangeId.has(id))) {
        resultsByChangeId.set(change.id, applyChange(change, membership));
      }
      return { status: 200, body: { results: body.changes.map(({ id }) => resultsByChangeId.get(id)) } };
    },
  };

  function routeRequest({ method, url, authorization, body }) {
    const { pathname, searchParams } = new URL(url, 'http://localhost');
    const route = `${method.toUpperCase()} ${pathname}`;
    if (publicRoutes[route]) return publicRoutes[route]({ body });

    const email = emailsByToken.get(authorization?.replace('Bearer ', ''));
    if (!email) return buildProblem(401, 'invalid_token');
    const memberships = listMemberships(email);
    if (route === 'GET /me/memberships') {
      return {
        status: 200,
        body: memberships.map((membership) => ({
          membership,
          organisation: getDocument(collections, 'organisations', membership.orgId),
        })),
      };
    }
    if (memberships.length === 0) return buildProblem(403, 'not_a_member');
    // Reports and files need the real server.
    return (
      memberRoutes[route]?.({ body, query: searchParams, membership: memberships[0] }) ??
      buildProblem(503, 'service_unavailable')
    );
  }

  writeDocuments(documents);

  return {
    switches,
    codesByEmail,
    emailsByToken,
    writeDocuments,
    listDocuments: (collection) => listDocuments(collections, collection),

    /** Resolves to `{ status, body }`, or rejects where a real request would get no answer. */
    async handleRequest(request) {
      if (switches.isOffline) throw new Error('The isOffline switch is on');
      if (switches.delayMilliseconds > 0)
        await new Promise((resolve) => setTimeout(resolve, switches.delayMilliseconds));
      const response = routeRequest(request);
      if (switches.losesResponses && request.url === '/changes')
        throw new Error('The losesResponses switch is on');
      return response;
    },
  };
}
