import { AxiosError } from 'axios';
import { API_HEADERS } from '../../server/src/http/headers.js';
import {
  INTERNAL_PROBLEM,
  UNAVAILABLE_PROBLEM,
} from '../../server/src/http/problems.js';

const MAX_DELAY_MS = 120_000;

function createHtmlResponse(status) {
  const headers = { 'content-type': 'text/html' };
  return { response: { status, headers, data: '<html></html>' } };
}

function createProblemResponse(problem, extraHeaders) {
  const headers = { ...API_HEADERS, ...extraHeaders };
  const data = JSON.stringify(problem);
  return { response: { status: problem.status, headers, data } };
}

function createConnectionError({ random, timeoutMs }) {
  return random.isOneIn(2)
    ? { error: new AxiosError('Network Error', AxiosError.ERR_NETWORK) }
    : {
        error: new AxiosError('Timeout', AxiosError.ECONNABORTED),
        delayMs: timeoutMs,
      };
}

/**
 * Each fault takes `{ random, timeoutMs, forwardRequest(), scheduleCopy(delayMs) }`
 * and resolves to what the phone receives: `{ response | error, delayMs? }`.
 */
export const NETWORK_FAULTS = {
  droppedRequest: createConnectionError,

  async droppedResponse(exchange) {
    await exchange.forwardRequest();
    return createConnectionError(exchange);
  },

  async repeatedRequest({ forwardTwice, random }) {
    return { response: random.pickElement(await forwardTwice()) };
  },

  async lateRepeat({ forwardRequest, scheduleCopy, random }) {
    scheduleCopy(random.pickInteger(0, MAX_DELAY_MS));
    return { response: await forwardRequest() };
  },

  lateRequest(exchange) {
    exchange.scheduleCopy(exchange.random.pickInteger(0, MAX_DELAY_MS));
    return createConnectionError(exchange);
  },

  async lateResponse({ forwardRequest, random }) {
    const delayMs = random.pickInteger(1, MAX_DELAY_MS);
    return { response: await forwardRequest(), delayMs };
  },

  async truncatedResponse({ forwardRequest }) {
    const response = await forwardRequest();
    return { response: { ...response, data: response.data.slice(0, -1) } };
  },

  unavailable503: () =>
    createProblemResponse(UNAVAILABLE_PROBLEM, { 'retry-after': '5' }),

  async error500AfterCommit({ forwardRequest }) {
    await forwardRequest();
    return createProblemResponse(INTERNAL_PROBLEM);
  },

  async gateway502AfterCommit({ forwardRequest }) {
    await forwardRequest();
    return createHtmlResponse(502);
  },

  captivePortal: ({ random }) =>
    createHtmlResponse(random.pickElement([200, 302, 401, 403, 409, 429, 511])),
};

const FAULT_NAMES = Object.keys(NETWORK_FAULTS);

/** By a phone's link quality: picks the name of a request's fault, or null. */
export const FAULT_PICKERS = {
  reliable: () => null,
  good: random => (random.isOneIn(12) ? random.pickElement(FAULT_NAMES) : null),
  poor: random => (random.isOneIn(2) ? random.pickElement(FAULT_NAMES) : null),
  captivePortal: () => 'captivePortal',
  noRefresh: (_random, isRefresh) => (isRefresh ? 'droppedResponse' : null),
  dead: random => random.pickElement(['droppedRequest', 'droppedResponse']),
};
