import {createUnauthorizedError, hasStatus} from '@core/api/ApiError';
import type {Backend, CallApi} from '@core/api/Backend';
import {getRoute} from '@core/api/routeTable';
import type {Session} from '@core/api/schemas/access';
import type {Keychain} from '@device/DeviceServices';
import type {SessionManager} from '@hooks/useSession';

const CREDENTIALS_NAME = 'suiteday.session';

type Credentials = {
  memberId: string;
  accessToken: string;
  refreshToken: string;
};

type Dependencies = {
  backend: Backend;
  keychain: Keychain;
  /** Called when a member signs in or out, and by `restoreSession`. */
  onMemberChange(memberId: string | null): Promise<void>;
};

export default function createSessionManager({
  backend,
  keychain,
  onMemberChange,
}: Dependencies): SessionManager & {restoreSession(): Promise<void>} {
  let credentials: Credentials | undefined;
  let pendingRefresh: Promise<void> | undefined;

  async function restoreSession(): Promise<void> {
    const json = await keychain.getSecret(CREDENTIALS_NAME);
    credentials = json ? (JSON.parse(json) as Credentials) : undefined;
    await onMemberChange(credentials?.memberId ?? null);
  }

  async function startSession({
    member,
    accessToken,
    refreshToken,
  }: Session): Promise<void> {
    const previousMemberId = credentials?.memberId;
    credentials = {memberId: member.id, accessToken, refreshToken};
    await keychain.setSecret(CREDENTIALS_NAME, JSON.stringify(credentials));
    if (member.id !== previousMemberId) {
      await onMemberChange(member.id);
    }
  }

  async function endSession(): Promise<void> {
    if (!credentials) {
      return;
    }
    // Signing out must work offline. The server's session then expires unused.
    backend
      .sendRequest('signOut', {body: {refreshToken: credentials.refreshToken}})
      .catch(() => undefined);
    credentials = undefined;
    await keychain.removeSecret(CREDENTIALS_NAME);
    await onMemberChange(null);
  }

  async function refreshCredentials(expired: Credentials): Promise<void> {
    const session = await backend.sendRequest('refreshSession', {
      body: {refreshToken: expired.refreshToken},
    });
    if (credentials === expired) {
      await startSession(session);
    }
  }

  /** Requests that fail together share one refresh. */
  async function getFreshAccessToken(expired: Credentials): Promise<string> {
    if (credentials === expired) {
      pendingRefresh ??= refreshCredentials(expired).finally(() => {
        pendingRefresh = undefined;
      });
      await pendingRefresh;
    }
    if (credentials?.memberId !== expired.memberId) {
      throw createUnauthorizedError();
    }
    return credentials.accessToken;
  }

  const callApi: CallApi = async (name, input) => {
    const usedCredentials =
      getRoute(name).access === 'public' ? undefined : credentials;
    try {
      return await backend.sendRequest(
        name,
        input,
        usedCredentials?.accessToken,
      );
    } catch (error) {
      if (!usedCredentials || !hasStatus(error, 401)) {
        throw error;
      }
    }
    try {
      return await backend.sendRequest(
        name,
        input,
        await getFreshAccessToken(usedCredentials),
      );
    } catch (error) {
      if (
        hasStatus(error, 401) &&
        credentials?.memberId === usedCredentials.memberId
      ) {
        await endSession();
      }
      throw error;
    }
  };

  return {
    callApi,
    getAccessToken: () => credentials?.accessToken,
    startSession,
    endSession,
    restoreSession,
  };
}
