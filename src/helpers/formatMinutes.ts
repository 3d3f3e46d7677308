import translate from '@locales/translate';

const MIN_MINUTES_SHOWN_AS_HOURS = 120;

export default function formatMinutes(exactMinutes: number): string {
  const minutes = Math.round(exactMinutes);
  if (minutes < MIN_MINUTES_SHOWN_AS_HOURS) {
    return translate('common.minutes', {minutes});
  }
  const hours = Math.floor(minutes / 60);
  return minutes % 60 === 0
    ? translate('common.hours', {hours})
    : translate('common.hoursAndMinutes', {hours, minutes: minutes % 60});
}
