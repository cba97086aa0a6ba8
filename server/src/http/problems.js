import { STATUS_CODES } from 'node:http';
import { Refusal } from '@brimful/rules';
import { isTransientDatabaseError } from '../db/errors.js';
import { API_HEADERS } from './headers.js';

const RETRY_AFTER_SECONDS = 5;

export const UNAUTHENTICATED_PROBLEM = {
  status: 401,
  code: 'not_signed_in',
  detail: 'Sign in to continue.',
};

export const NOT_FOUND_PROBLEM = {
  status: 404,
  code: 'not_found',
  detail: 'The server has nothing at that address.',
};

export const INTERNAL_PROBLEM = {
  status: 500,
  code: 'internal_error',
  detail: 'Something went wrong on the server. Try again later.',
};

export const UNAVAILABLE_PROBLEM = {
  status: 503,
  code: 'unavailable',
  detail: 'The server is busy. Try again in a moment.',
};

const REQUEST_PROBLEMS_BY_STATUS = {
  400: { code: 'malformed', detail: 'The request could not be read.' },
  413: { code: 'too_large', detail: 'The request is too large.' },
  415: {
    code: 'unsupported_type',
    detail: 'The request has a content type that is not accepted.',
  },
};

/** Turns `{ status, code, detail, field? }` into an RFC 9457 body. */
export function formatProblem(problem) {
  return {
    type: 'about:blank',
    title: STATUS_CODES[problem.status],
    ...problem,
  };
}

export function sendProblem(reply, problem) {
  if (problem.status === 401) {
    reply.header('www-authenticate', 'Bearer');
  }
  if (problem.status === 503) {
    reply.header('retry-after', RETRY_AFTER_SECONDS);
  }
  return reply
    .code(problem.status)
    .headers(API_HEADERS)
    .type('application/problem+json')
    .send(formatProblem(problem));
}

function toProblem(error) {
  if (error instanceof Refusal) {
    return error.toProblem();
  }
  if (error.validation) {
    const [{ instancePath, message }] = error.validation;
    const field = instancePath.split('/')[1] || undefined;
    return { status: 422, code: 'invalid', detail: message, field };
  }
  const status = error.statusCode;
  if (status >= 400 && status < 500) {
    return {
      status,
      ...(REQUEST_PROBLEMS_BY_STATUS[status] ??
        REQUEST_PROBLEMS_BY_STATUS[400]),
    };
  }
  return isTransientDatabaseError(error)
    ? UNAVAILABLE_PROBLEM
    : INTERNAL_PROBLEM;
}

export function handleError(error, request, reply) {
  const problem = toProblem(error);
  if (problem.status >= 500) {
    request.log.error(error, 'Request failed');
  }
  return sendProblem(reply, problem);
}
