import useNow from '@hooks/useNow';
import useFacilityTime from './useFacilityTime';

/** Returns the facility's current date. */
export default function useToday(): string {
  return useFacilityTime().getDate(useNow());
}
