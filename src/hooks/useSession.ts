import type {CallApi} from '@core/api/Backend';
import type {Session} from '@core/api/schemas/access';
import {createContext} from 'react';
import useRequiredContext from './useRequiredContext';

/** Owns the tokens. */
export type SessionManager = {
  /** On a 401, refreshes once and repeats the request. Ends the session if that fails too. */
  callApi: CallApi;
  getAccessToken(): string | undefined;
  startSession(session: Session): Promise<void>;
  endSession(): Promise<void>;
};

export const SessionContext = createContext<SessionManager | null>(null);

export default function useSession(): SessionManager {
  return useRequiredContext(SessionContext);
}
