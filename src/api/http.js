import { create as createAxios } from 'axios';

import { CodedError, convertHttpError } from './errors';

const REQUEST_TIMEOUT_MILLISECONDS = 10_000;

function decodeProblem(buffer) {
  try {
    return JSON.parse(new TextDecoder().decode(buffer));
  } catch {
    return null;
  }
}

/**
 * Returns `sendRequest(config)`, which takes an axios config, resolves to the response body and rejects
 * with a `CodedError`. `adapter` replaces the network in tests.
 */
export function createHttpClient({ apiUrl, adapter }) {
  const client = createAxios({ baseURL: apiUrl, timeout: REQUEST_TIMEOUT_MILLISECONDS, adapter });

  return async function sendRequest(config) {
    const expectsBytes = config.responseType === 'arraybuffer';
    const response = await client.request(config).catch((error) => {
      if (expectsBytes && error.response) {
        error.response.data = decodeProblem(error.response.data);
      }
      throw convertHttpError(error);
    });
    // A captive portal answers every address with its own page.
    if (String(response.headers['content-type']).includes('text/html')) {
      throw new CodedError('offline');
    }
    return response.data;
  };
}
