import type {Profile} from '@core/api/schemas/access';
import useRequiredContext from '@hooks/useRequiredContext';
import {createContext} from 'react';

export const ProfileContext = createContext<
  (Profile & {isAdmin: boolean}) | null
>(null);

export default function useProfile(): Profile & {isAdmin: boolean} {
  return useRequiredContext(ProfileContext);
}
