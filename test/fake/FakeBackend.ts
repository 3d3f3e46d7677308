import {createUnauthorizedError} from '@core/api/ApiError';
import {NetworkError, type Backend} from '@core/api/Backend';
import {parseRequest} from '@core/api/parseRequest';
import {getRoute} from '@core/api/routeTable';
import {TOPICS} from '@core/api/schemas/sync';
import type {Clock} from '@core/Clock';
import {requireAccess} from '@core/rules/access';
import {fakeAccountHandlers} from './fakeAccountHandlers';
import {fakeCaseHandlers} from './fakeCaseHandlers';
import {fakeInsightHandlers} from './fakeInsightHandlers';
import {fakeRecordHandlers} from './fakeRecordHandlers';

const FAKE_HANDLERS = {
  ...fakeAccountHandlers,
  ...fakeRecordHandlers,
  ...fakeCaseHandlers,
  ...fakeInsightHandlers,
};

/** Answers the API from memory, through the same schemas and rules as the server. It sends no texts or notices. */
export class FakeBackend implements Backend {
  readonly stores = [];
  readonly accounts = new Map();
  readonly accessTokens = new Map();
  readonly refreshTokens = new Map();
  readonly requestNames = [];
  isReachable = true;
  isSocketBlocked = false;
  /** Replace it to delay, lose or fail a response. */
  intercept = (_name, respond) => respond();
  private readonly listeners = new Set();

  constructor(readonly clock: Clock) {}

  async sendRequest(name, input, accessToken) {
    if (!this.isReachable) {
      throw new NetworkError('unreachable');
    }
    this.requestNames.push(name);
    return this.intercept(name, () =>
      this.handleRequest(name, input, accessToken),
    );
  }

  /** Bypasses the simulated network, as another device's request does. */
  handleRequest = async (name, input, accessToken) => {
    const route = getRoute(name);
    const account = this.accessTokens.get(accessToken);
    if (route.access !== 'public') {
      if (!account) {
        throw createUnauthorizedError();
      }
      requireAccess(account.member.role, route.access);
    }
    const result = await FAKE_HANDLERS[name](
      {...account, backend: this, now: this.clock.now()},
      parseRequest(name, input),
    );
    if (account && route.method !== 'GET') {
      this.publishChanges(account.store);
    }
    return route.response.parse(result ?? {});
  };

  createSocket(listener) {
    return {
      connect: () => {
        if (!this.isSocketBlocked && !this.listeners.has(listener)) {
          this.listeners.add(listener);
          listener.onConnectionChange(true);
        }
      },
      close: () => this.listeners.delete(listener),
    };
  }

  getMediaUrl(mediaId) {
    return `fake://media/${mediaId}`;
  }

  private publishChanges(store) {
    store.revision += 1;
    for (const listener of this.isReachable ? this.listeners : []) {
      TOPICS.forEach(topic =>
        listener.onChange({topic, revision: store.revision}),
      );
    }
  }
}
