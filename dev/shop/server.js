// A small OCI shop for development and tests. Like many real ones, it posts its basket as Latin-1.
import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';

import { PRODUCTS } from './products';

export const SHOP_LOGIN = { username: 'seeblick', password: 'demo-shop' };

const STYLE = `
  body { margin: 0; font: 15px/1.4 Georgia, serif; color: #20281f; background: #fbfaf6 }
  h1 { margin: 0; padding: 16px; font-size: 19px; color: #fff; background: #2f5233 }
  p, label { margin: 0; padding: 12px 16px }
  label { display: flex; gap: 12px; align-items: center; justify-content: space-between; border-bottom: 1px solid #dedacb }
  small { display: block; color: #5b6357 }
  input { width: 64px; height: 40px; font: inherit; font-size: 16px; text-align: center }
  button { position: sticky; bottom: 0; width: 100%; padding: 16px; border: 0; font: inherit; color: #fff; background: #2f5233 }`;

// A disabled fieldset is left out of the form, so the basket's indexes have gaps.
const SCRIPT = `
  document.forms[0].addEventListener('submit', () => {
    for (const fieldset of document.querySelectorAll('fieldset')) {
      fieldset.disabled = !(Number(fieldset.querySelector('[type=number]').value) > 0);
    }
  });`;

const escapeHtml = (value) => value.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);

function renderPage(body) {
  return `<!doctype html><html lang="en"><meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>Gastrobedarf Süd</title><style>${STYLE}</style><h1>Gastrobedarf Süd</h1>${body}`;
}

function renderProduct(product, index) {
  const { DESCRIPTION, PRICE, PRICEUNIT, CURRENCY } = product;
  const price = PRICE ? `${PRICE} ${CURRENCY}${PRICEUNIT ? ` per ${PRICEUNIT}` : ''}` : 'Price on request';
  const hiddenInputs = Object.entries(product).map(([field, value]) => {
    const name = field === 'LONGTEXT' ? `LONGTEXT_${index + 1}:132[]` : `${field}[${index + 1}]`;
    return `<input type="hidden" name="NEW_ITEM-${name}" value="${escapeHtml(value)}">`;
  });
  return `<fieldset style="display: contents">${hiddenInputs.join('')}
    <label><span>${escapeHtml(DESCRIPTION)}<small>${price}</small></span>
    <input type="number" min="0" placeholder="0" name="NEW_ITEM-QUANTITY[${index + 1}]"></label></fieldset>`;
}

function renderShop(parameters) {
  const hookUrl = parameters.get('HOOK_URL') ?? '';
  if (!/^https?:\/\//.test(hookUrl)) return [400, '<p>Open this shop from the catalogue in the app.</p>'];
  if (
    parameters.get('USERNAME') !== SHOP_LOGIN.username ||
    parameters.get('PASSWORD') !== SHOP_LOGIN.password
  ) {
    return [403, '<p>Unknown user name or password.</p>'];
  }
  const form = `<form method="post" action="${escapeHtml(hookUrl)}" accept-charset="ISO-8859-1">
    ${PRODUCTS.map(renderProduct).join('')}<button>Transfer basket</button></form><script>${SCRIPT}</script>`;
  return [200, form];
}

/** Accepts the OCI call by GET or POST. Resolves to `{ url, stop }`. */
export async function startShop({ host = '127.0.0.1', port = 0 } = {}) {
  const server = createServer(async (request, response) => {
    const query = request.method === 'POST' ? await text(request) : request.url.split('?')[1];
    const [status, body] = renderShop(new URLSearchParams(query));
    response.writeHead(status, { 'Content-Type': 'text/html; charset=utf-8' }).end(renderPage(body));
  });
  await once(server.listen(port, host), 'listening');
  return {
    url: `http://${host}:${server.address().port}/oci`,
    stop() {
      server.close();
      server.closeAllConnections();
    },
  };
}
