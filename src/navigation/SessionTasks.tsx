import usePushRegistration from '@modules/NoticesModule/Hooks/usePushRegistration';
import usePrefetchCases from '@modules/SchedulingModule/Hooks/usePrefetchCases';
import useTemplatesQuery from '@modules/TemplatesModule/Hooks/useTemplatesQuery';

/** Work that runs while a member is signed in, whichever screen is open. */
export default function SessionTasks(): null {
  usePushRegistration();
  usePrefetchCases();
  useTemplatesQuery();
  return null;
}
