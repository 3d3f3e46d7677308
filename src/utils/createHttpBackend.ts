import {
  ApiError,
  createFieldError,
  type ApiErrorBody,
} from '@core/api/ApiError';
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
  type UploadFile,
} from '@core/api/routeTable';
import {CHANGE_EVENT_NAME} from '@core/api/schemas/sync';
import {MINUTE_MS, SECOND_MS} from '@core/rules/spans';
import axios, {isAxiosError, type AxiosRequestConfig} from 'axios';
import {io} from 'socket.io-client';

const REQUEST_TIMEOUT_MS = 15 * SECOND_MS;
const UPLOAD_TIMEOUT_MS = 10 * MINUTE_MS;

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

function getUploadConfig(
  body: unknown,
  {formDataValue, onProgress}: UploadFile,
): AxiosRequestConfig {
  const data: {append(name: string, value: unknown): void} = new FormData();
  data.append('body', JSON.stringify(body));
  data.append('file', formDataValue);
  return {
    data,
    timeout: UPLOAD_TIMEOUT_MS,
    onUploadProgress: ({progress = 0}) => onProgress?.(progress),
  };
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
    const {method, path, upload} = getRoute(name);
    const {
      params = {},
      query,
      body = {},
      file,
    } = input as UntypedRouteInput & {file?: UploadFile};
    if (upload && file?.sizeBytes && file.sizeBytes > upload.maxBytes) {
      throw createFieldError('file', upload.limitMessage);
    }
    try {
      const response = await client.request<RouteResponse<Name>>({
        method,
        url: path.replace(/:(\w+)/g, (_match, paramName: string) =>
          encodeURIComponent(params[paramName] ?? ''),
        ),
        params: query,
        data: method === 'GET' ? undefined : body,
        headers: {
          Authorization: accessToken && `Bearer ${accessToken}`,
          'Content-Type': file ? 'multipart/form-data' : 'application/json',
        },
        ...(file && getUploadConfig(body, file)),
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

  return {
    sendRequest,
    createSocket,
    getMediaUrl: mediaId =>
      client.getUri({
        url: getRoute('downloadMedia').path.replace(':mediaId', mediaId),
      }),
  };
}
