import {ApiError} from '@core/api/ApiError';
import {NetworkError} from '@core/api/Backend';
import translate from '@locales/translate';

export default function describeError(error: unknown): string {
  if (error instanceof ApiError) {
    return Object.values(error.details.fields ?? {})[0] ?? error.message;
  }
  if (error instanceof NetworkError) {
    return error.reason === 'timeout'
      ? translate('common.timeout')
      : translate('common.unreachable');
  }
  return translate('common.unexpectedError');
}
