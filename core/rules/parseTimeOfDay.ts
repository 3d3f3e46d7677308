const TIME_PATTERN =
  /^(\d{1,2}?)(?:[:.h]?(\d{2})(?::00)?)?(?:([ap])\.?(?:m\.?)?)?$/;

/** Reads a time as people type it ("730", "7:30 pm", "19.30") and returns HH:mm, or null. */
export function parseTimeOfDay(text: string): string | null {
  const match = TIME_PATTERN.exec(text.toLowerCase().replace(/\s/g, ''));
  if (!match) {
    return null;
  }
  const [, hourText, minuteText = '00', meridiem] = match;
  let hour = Number(hourText);
  if (meridiem) {
    if (hour < 1 || hour > 12) {
      return null;
    }
    hour = (hour % 12) + (meridiem === 'p' ? 12 : 0);
  }
  return hour < 24 && Number(minuteText) < 60
    ? `${String(hour).padStart(2, '0')}:${minuteText}`
    : null;
}
