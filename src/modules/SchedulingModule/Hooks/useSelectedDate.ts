import useToday from '@modules/AccessModule/Hooks/useToday';
import {useState} from 'react';

/** The day that a screen shows. While it is today, it moves on at midnight. */
export default function useSelectedDate(
  initialDate?: string,
): [string, (date: string) => void] {
  const today = useToday();
  const [otherDate, setOtherDate] = useState(initialDate);
  return [
    otherDate ?? today,
    date => setOtherDate(date === today ? undefined : date),
  ];
}
