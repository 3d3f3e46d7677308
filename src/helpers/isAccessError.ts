import {hasStatus} from '@core/api/ApiError';

export default function isAccessError(error: unknown): boolean {
  return hasStatus(error, 403) || hasStatus(error, 404);
}
