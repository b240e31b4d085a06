import { notFound, Refusal } from '../../domain/refusal.js';
import { loggable } from '../config/logger.js';

// Any other refusal is a rule's, and is 422.
const CODES_BY_STATUS = {
  400: ['bad_request'],
  401: ['unauthenticated', 'wrong_credentials', 'wrong_code', 'code_expired'],
  403: ['forbidden'],
  404: ['not_found', 'entity_deleted'],
  409: ['version_conflict', 'id_taken', 'completed_elsewhere', 'document_changed', 'wrong_state'],
  413: ['file_too_large', 'request_too_large'],
  415: ['unsupported_file'],
  429: ['throttled'],
  500: ['internal'],
  503: ['unavailable', 'busy', 'delivery_failed', 'storage_failed'],
};

export const statusOf = ({ code }) =>
  Number(Object.keys(CODES_BY_STATUS).find((key) => CODES_BY_STATUS[key].includes(code)) ?? 422);

// SQLSTATE: no connection, a refused login, out of room, shutting down, or a read-only standby.
const DATABASE_DOWN = /^(08...|28...|53...|57P0.|25006|25P03|ECONN\w+|EPIPE|ETIMEDOUT)$/;
const CONNECTION_LOST = /^(Connection terminated|Client has encountered)/;
// A wait for a lock that ran out, or a deadlock.
const LOCK_NOT_TAKEN = ['55P03', '40P01'];
const NO_FREE_CONNECTION = /^timeout exceeded/;

const asRefusal = (error) => {
  if (error instanceof Refusal) return error;
  if (error.status === 413) return new Refusal('request_too_large', 'The request is too large');
  if (error.status < 500 && !error.syscall) {
    return new Refusal('bad_request', 'The request could not be read');
  }
  if (LOCK_NOT_TAKEN.includes(error.code) || NO_FREE_CONNECTION.test(error.message)) {
    return new Refusal('busy', 'The server is busy with other changes. Try again shortly.');
  }
  const databaseIsDown =
    ['connect', 'getaddrinfo'].includes(error.syscall) ||
    DATABASE_DOWN.test(error.code) ||
    CONNECTION_LOST.test(error.message);
  if (databaseIsDown) {
    return new Refusal('unavailable', 'The server cannot reach its database. Try again shortly.');
  }
  if (error.syscall) {
    return new Refusal(
      'storage_failed',
      'The server cannot use its file storage. Try again later.',
    );
  }
  return new Refusal('internal', 'Something went wrong on the server. Try again.');
};

/** What to tell the user about any error. Faults and failed sign-ins are logged on the way. */
export const explainError = (error, req) => {
  const refusal = asRefusal(error);
  const status = statusOf(refusal);
  // The route's pattern, because a real address can hold a token or a search.
  const request = { method: req.method, route: req.route?.path, userId: req.actor?.userId };
  if (status >= 500) {
    req.context.logger.error(refusal.code, { ...request, ...loggable(error.cause ?? error) });
  } else if ([401, 403, 429].includes(status)) {
    req.context.logger.info(refusal.code, { ...request, address: req.ip });
  }
  return { refusal, status };
};

export const unknownRoute = () => {
  throw notFound();
};

export const errorHandler = (error, req, res, _next) => {
  const { refusal, status } = explainError(error, req);
  // Cutting the connection is the only way left to say that a download is not whole.
  if (res.headersSent) return res.destroy();
  res.removeHeader('Content-Disposition');
  return res.status(status).type('json').json(refusal);
};
