const KINDS_BY_STATUS = {
  401: 'unauthorized',
  403: 'forbidden',
  404: 'notFound',
  408: 'network',
  429: 'rateLimited',
};

function getErrorKind(status) {
  const isClientError = status >= 400 && status < 500;
  return KINDS_BY_STATUS[status] ?? (isClientError ? 'invalid' : 'network');
}

/** `kind` is `network` for no response, a timeout, a 5xx or a body that is not JSON. */
export class ApiError extends Error {
  constructor({ status = null, retryAfterSeconds = null, cause }) {
    super(`The request failed with status ${status}.`, { cause });
    this.name = 'ApiError';
    this.kind = getErrorKind(status);
    this.status = status;
    this.retryAfterSeconds = retryAfterSeconds;
  }
}
