const RETRYABLE_STATUSES = [401, 408, 426, 429];

/** A failed request or local write. `code` and `params` select and fill the text under `errors.` in the locales. */
export class CodedError extends Error {
  constructor(code, { params = {}, status = null, cause } = {}) {
    super(`Operation failed with code=${code}, status=${status}`, { cause });
    this.name = 'CodedError';
    this.code = code;
    this.params = params;
    this.status = status;
  }
}

/** Only a problem document counts as the server's answer. A proxy or a captive portal can send anything. */
export function convertHttpError(error) {
  const { response } = error;
  if (!response) return new CodedError('offline', { cause: error });
  const problem = response.data;
  if (typeof problem?.code !== 'string') return new CodedError('service_unavailable', { cause: error });
  return new CodedError(problem.code, { params: problem.params, status: response.status, cause: error });
}

/** Whether the server refused the request itself, so that sending it again cannot succeed. */
export function isRefusal(error) {
  return (
    error.status >= 400 &&
    error.status < 500 &&
    !RETRYABLE_STATUSES.includes(error.status) &&
    error.code !== 'not_a_member'
  );
}
