import axios from 'axios';
import { flushPromises } from '../support/FakeClock.js';
import { FAULT_PICKERS, NETWORK_FAULTS } from './networkFaults.js';

const MAX_ROUND_COUNT = 500;
const sendOverHttp = axios.getAdapter('http');

/**
 * The transport under the app's axios client. It holds each request until
 * `deliverRequests`, which applies a fault or forwards it over a real socket.
 * A phone is identified by its `serverUrl`.
 */
export class SimulatedNetwork {
  /** `{ config, dueAtMs, phone?, settleRequest? }`. Nothing awaits a copy's response. */
  heldRequests = [];
  /** `{ phone, dueAtMs, deliver }` */
  heldResponses = [];

  constructor({ backend, clock, phones, faultTally, isConcurrent }) {
    Object.assign(this, { backend, clock, phones, faultTally, isConcurrent });
    axios.defaults.adapter = config => this.holdRequest(config);
  }

  holdRequest(config) {
    const phone = this.phones.find(each => each.serverUrl === config.baseURL);
    const { session } = phone;
    const isProcessAlive = () => phone.session === session && !phone.isKilled;
    return new Promise((resolve, reject) => {
      function settleRequest({ response, error }) {
        if (isProcessAlive()) {
          return error ? reject(error) : resolve(response);
        }
      }
      if (isProcessAlive()) {
        this.heldRequests.push({ config, dueAtMs: 0, phone, settleRequest });
      }
    });
  }

  async forwardRequest(config) {
    this.backend.countRequest(config);
    const response = await sendOverHttp({
      ...config,
      baseURL: this.backend.server.url,
      headers: config.headers.concat({ 'Accept-Encoding': 'identity' }),
      timeout: 0,
      proxy: false,
      maxRedirects: 0,
    });
    this.backend.inspectResponse(config, response);
    return response;
  }

  /** Resolves to what the phone will receive: `{ response | error, delayMs? }`. */
  async performExchange({ config, phone }, random) {
    const isRefresh = config.url === '/oauth/token';
    const faultName =
      phone && FAULT_PICKERS[phone.linkQuality](random, isRefresh);
    if (!faultName) {
      return { response: await this.forwardRequest(config) };
    }
    this.faultTally.addCount(faultName);
    if (isRefresh && faultName === 'droppedResponse') {
      this.faultTally.addCount('droppedRefreshResponse');
    }
    const { nowMs } = this.clock;
    return NETWORK_FAULTS[faultName]({
      random,
      timeoutMs: config.timeout,
      forwardRequest: () => this.forwardRequest(config),
      forwardTwice: () =>
        this.mapRequests([config, config], copy => this.forwardRequest(copy)),
      scheduleCopy: delayMs =>
        this.heldRequests.push({ config, dueAtMs: nowMs + delayMs }),
    });
  }

  async mapRequests(requests, sendRequest) {
    if (this.isConcurrent) {
      return Promise.all(requests.map(sendRequest));
    }
    const results = [];
    for (const request of requests) {
      results.push(await sendRequest(request));
    }
    return results;
  }

  returnOutcome({ phone, settleRequest }, outcome) {
    if (outcome.delayMs) {
      this.heldResponses.push({
        phone,
        dueAtMs: this.clock.nowMs + outcome.delayMs,
        deliver: () => settleRequest(outcome),
      });
    } else {
      settleRequest?.(outcome);
    }
  }

  takeDueRequests() {
    const isDue = ({ dueAtMs }) => dueAtMs <= this.clock.nowMs;
    const dueRequests = this.heldRequests.filter(isDue);
    this.heldRequests = this.heldRequests.filter(request => !isDue(request));
    return dueRequests;
  }

  /** Delivers the requests that are due, and those they cause, until none is left. */
  async deliverRequests(random) {
    for (let round = 0; round < MAX_ROUND_COUNT; round += 1) {
      await flushPromises();
      const requests = this.takeDueRequests();
      if (requests.length === 0) {
        return;
      }
      await this.backend.updateServerTime();
      const outcomes = await this.mapRequests(requests, request =>
        this.performExchange(request, random),
      );
      // The server's time advances 1 ms per change, and must not pass this clock.
      await this.clock.advanceTime(this.backend.takeChangeCount());
      requests.forEach((request, index) =>
        this.returnOutcome(request, outcomes[index]),
      );
    }
    throw new Error(`Phones still send after ${MAX_ROUND_COUNT} rounds`);
  }

  /** Delivers the held responses that are due, and all of those for `phone`. */
  releaseResponses(phone) {
    const isDue = held =>
      held.phone === phone || held.dueAtMs <= this.clock.nowMs;
    const dueResponses = this.heldResponses.filter(isDue);
    this.heldResponses = this.heldResponses.filter(held => !isDue(held));
    dueResponses.forEach(({ deliver }) => deliver());
  }
}
