import {ApiError, type ApiErrorBody} from '@core/api/ApiError';
import {
  NetworkError,
  type Backend,
  type ChangeListener,
  type ChangeSocket,
} from '@core/api/Backend';
import {
  getRoute,
  type RouteInput,
  type RouteName,
  type RouteResponse,
  type UntypedRouteInput,
} from '@core/api/routeTable';
import {CHANGE_EVENT_NAME} from '@core/api/schemas/sync';
import axios, {isAxiosError} from 'axios';
import {io} from 'socket.io-client';

const REQUEST_TIMEOUT_MS = 15_000;

function toBackendError(error: unknown): unknown {
  if (!isAxiosError<Partial<ApiErrorBody> | undefined>(error)) {
    return error;
  }
  const {code, message, ...details} = error.response?.data ?? {};
  if (error.response && code && message) {
    return new ApiError(error.response.status, code, message, details);
  }
  // A response without an error body comes from a proxy or a captive portal, not from the server.
  return new NetworkError(
    error.code === 'ETIMEDOUT' ? 'timeout' : 'unreachable',
  );
}

export default function createHttpBackend(serverUrl: string): Backend {
  const client = axios.create({
    baseURL: serverUrl,
    timeout: REQUEST_TIMEOUT_MS,
    responseType: 'json',
    transitional: {clarifyTimeoutError: true, silentJSONParsing: false},
  });

  async function sendRequest<Name extends RouteName>(
    name: Name,
    input: RouteInput<Name>,
    accessToken?: string,
  ): Promise<RouteResponse<Name>> {
    const {method, path} = getRoute(name);
    const {params = {}, query, body} = input as UntypedRouteInput;
    try {
      const response = await client.request<RouteResponse<Name>>({
        method,
        url: path.replace(/:(\w+)/g, (_match, paramName: string) =>
          encodeURIComponent(params[paramName] ?? ''),
        ),
        params: query,
        data: method === 'GET' ? undefined : (body ?? {}),
        headers: {Authorization: accessToken && `Bearer ${accessToken}`},
      });
      return response.data;
    } catch (error) {
      throw toBackendError(error);
    }
  }

  function createSocket(listener: ChangeListener): ChangeSocket {
    const socket = io(serverUrl, {
      transports: ['websocket'],
      forceNew: true,
      autoConnect: false,
      reconnection: false,
      auth: sendCredentials =>
        sendCredentials({token: listener.getAccessToken()}),
    });
    socket.on(CHANGE_EVENT_NAME, listener.onChange);
    socket.on('connect', () => listener.onConnectionChange(true));
    socket.on('disconnect', () => listener.onConnectionChange(false));
    return socket;
  }

  return {sendRequest, createSocket};
}
