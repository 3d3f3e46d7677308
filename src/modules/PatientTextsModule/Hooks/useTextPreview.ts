import type {Language} from '@core/api/schemas/patients';
import {composeText} from '@core/rules/texts/wording';
import {resolveWallTime} from '@core/rules/zonedTime';
import translate from '@locales/translate';
import useProfile from '@modules/AccessModule/Hooks/useProfile';
import useToday from '@modules/AccessModule/Hooks/useToday';

/** Returns a function that composes wording as the server will, for an example patient. */
export default function useTextPreview(): (
  wording: string,
  language: Language,
) => string {
  const {facility} = useProfile();
  const occurredAt = resolveWallTime(
    {date: useToday(), time: '10:30'},
    facility.timezone,
  );
  return (wording, language) =>
    composeText(wording, {
      facility,
      language,
      firstName: translate('texts.exampleName'),
      occurredAt,
    });
}
