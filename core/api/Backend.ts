import type {RouteInput, RouteName, RouteResponse} from './routeTable';
import type {ChangeEvent} from './schemas/sync';

/** The request got no response, so it may or may not have been applied. */
export class NetworkError extends Error {
  override readonly name = 'NetworkError';

  constructor(readonly reason: 'timeout' | 'unreachable') {
    super(`The request got no response: ${reason}`);
  }
}

export type ChangeListener = {
  getAccessToken(): string | undefined;
  onChange(event: ChangeEvent): void;
  onConnectionChange(isConnected: boolean): void;
};

export type ChangeSocket = {
  /** Connects unless already connected. The socket does not reconnect by itself. */
  connect(): void;
  close(): void;
};

/** What the app needs from a server. Requests reject with `ApiError` or `NetworkError`. */
export interface Backend {
  sendRequest<Name extends RouteName>(
    name: Name,
    input: RouteInput<Name>,
    accessToken?: string,
  ): Promise<RouteResponse<Name>>;
  createSocket(listener: ChangeListener): ChangeSocket;
  /** A request to this URL needs the bearer token. */
  getMediaUrl(mediaId: string): string;
}

/** `Backend.sendRequest` with the caller's credentials bound. */
export type CallApi = <Name extends RouteName>(
  name: Name,
  input: RouteInput<Name>,
) => Promise<RouteResponse<Name>>;
