import type {Span} from '@core/rules/spans';
import {toWallTime} from '@core/rules/zonedTime';
import formatDate from '@helpers/formatDate';
import {useMemo} from 'react';
import useProfile from './useProfile';

export type TimeFormatter = {
  getDate(instant: string | number): string;
  formatTime(instant: string | number): string;
  formatDateTime(instant: string | number): string;
  formatSpan(span: Span): string;
};

function createTimeFormatter(timeZone: string): TimeFormatter {
  const getDate = (instant: string | number): string =>
    toWallTime(instant, timeZone).date;
  const formatTime = (instant: string | number): string =>
    toWallTime(instant, timeZone).time;
  return {
    getDate,
    formatTime,
    formatDateTime: instant =>
      `${formatDate(getDate(instant), 'd MMM')}, ${formatTime(instant)}`,
    formatSpan: ({start, end}) => `${formatTime(start)}–${formatTime(end)}`,
  };
}

/** Formats instants in the facility's zone, whatever the device's. */
export default function useFacilityTime(): TimeFormatter {
  const {timezone} = useProfile().facility;
  return useMemo(() => createTimeFormatter(timezone), [timezone]);
}
