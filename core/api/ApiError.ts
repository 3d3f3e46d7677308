import type {CaseRecord, Conflict} from './schemas/cases';
import type {TemplateStep} from './schemas/templates';

export type ApiErrorDetails = {
  /** Messages by input path, such as `facility.name`, for display beside the field. */
  fields?: Record<string, string>;
  conflicts?: Conflict[];
  /** The cases that `conflicts` refer to. */
  conflictingCases?: CaseRecord[];
  currentStep?: TemplateStep | null;
};

export type ApiErrorBody = {code: string; message: string} & ApiErrorDetails;

/** An error response. `message` is written for the user and shown unchanged. */
export class ApiError extends Error {
  override readonly name = 'ApiError';

  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly details: ApiErrorDetails = {},
  ) {
    super(message);
  }

  toBody(): ApiErrorBody {
    return {code: this.code, message: this.message, ...this.details};
  }
}

export function createUnauthorizedError(): ApiError {
  return new ApiError(401, 'unauthorized', 'Sign in to continue.');
}

export function createFieldError(field: string, message: string): ApiError {
  return new ApiError(422, 'invalid_input', message, {
    fields: {[field]: message},
  });
}

export function createDuplicateError(field: string, message: string): ApiError {
  return new ApiError(409, 'duplicate', message, {fields: {[field]: message}});
}

/** Returns `record`, or throws the 404 that also hides other facilities' records. */
export function requireFound<T>(record: T | null | undefined, noun: string): T {
  if (record === undefined || record === null) {
    throw new ApiError(404, 'not_found', `This ${noun} could not be found.`);
  }
  return record;
}

export function hasStatus(error: unknown, status: number): error is ApiError {
  return error instanceof ApiError && error.status === status;
}
