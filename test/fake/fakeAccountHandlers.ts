import {
  ApiError,
  createDuplicateError,
  createFieldError,
  createUnauthorizedError,
} from '@core/api/ApiError';
import {TOPICS} from '@core/api/schemas/sync';
import {randomUUID} from 'node:crypto';
import {createStore, insertFakeMember} from './fakeStore';

function toProfile({member, store: {facility}}) {
  return {
    member,
    facility:
      member.role === 'admin' ? facility : {...facility, inviteCode: undefined},
  };
}

function issueTokens(backend, account) {
  const tokens = {accessToken: randomUUID(), refreshToken: randomUUID()};
  backend.accessTokens.set(tokens.accessToken, account);
  backend.refreshTokens.set(tokens.refreshToken, account);
  return {...toProfile(account), ...tokens};
}

export const fakeAccountHandlers = {
  signUp(
    {backend, now},
    {body: {email, password, displayName, facility, inviteCode, role}},
  ) {
    if (backend.accounts.has(email)) {
      throw createDuplicateError(
        'email',
        'This address already has an account.',
      );
    }
    if (facility) {
      backend.stores.push(createStore(facility, now));
    }
    const store = facility
      ? backend.stores.at(-1)
      : backend.stores.find(
          candidate => candidate.facility.inviteCode === inviteCode,
        );
    if (!store) {
      throw createFieldError('inviteCode', 'This code is wrong.');
    }
    const account = {
      password,
      store,
      member: insertFakeMember(store, {
        displayName,
        email,
        role: facility ? 'admin' : role,
        confirmed: Boolean(facility),
      }),
    };
    backend.accounts.set(email, account);
    return issueTokens(backend, account);
  },
  signIn({backend}, {body}) {
    const account = backend.accounts.get(body.email);
    if (account?.password !== body.password) {
      throw new ApiError(
        401,
        'wrong_credentials',
        'The e-mail address or password is wrong.',
      );
    }
    return issueTokens(backend, account);
  },
  refreshSession({backend}, {body}) {
    const account = backend.refreshTokens.get(body.refreshToken);
    if (!account) {
      throw createUnauthorizedError();
    }
    return issueTokens(backend, account);
  },
  signOut({backend}, {body}) {
    backend.refreshTokens.delete(body.refreshToken);
  },
  getProfile: toProfile,
  getFacility: scope => toProfile(scope).facility,
  getRevisions: ({store}) => ({
    revisions: Object.fromEntries(TOPICS.map(topic => [topic, store.revision])),
  }),
  listNotices: () => ({notices: [], unreadCount: 0}),
  getNotificationPreferences: () => ({mutedKinds: []}),
  getTextSettings: () => ({
    sendingStatus: 'no_sender',
    scheduleTextKinds: [],
    customWording: [],
  }),
};
