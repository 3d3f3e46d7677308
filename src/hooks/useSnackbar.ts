import {createContext} from 'react';
import useRequiredContext from './useRequiredContext';

export type SnackbarAction = {label: string; onPress(): void};

export type SnackbarApi = {
  showMessage(message: string, action?: SnackbarAction): void;
  showError(error: unknown): void;
  /** Shows `successMessage`, if any, when `request` resolves, and the error when it rejects. */
  showResult(request: Promise<unknown>, successMessage?: string): void;
};

export const SnackbarContext = createContext<SnackbarApi | null>(null);

export default function useSnackbar(): SnackbarApi {
  return useRequiredContext(SnackbarContext);
}
