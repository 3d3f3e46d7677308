import {parseTimeOfDay} from '@core/rules/parseTimeOfDay';
import {createSpan, MINUTE_MS, toInstant} from '@core/rules/spans';
import {findInstants, getDaySpan, toWallTime} from '@core/rules/zonedTime';
import fc from 'fast-check';
import {expect, test} from 'vitest';
import {TIME_ZONE, toUtc} from '../support/time';

test('07:30 after the autumn change is 12:30 UTC', () => {
  expect(
    findInstants({date: '2027-11-08', time: '07:30'}, TIME_ZONE).map(toInstant),
  ).toEqual(['2027-11-08T12:30:00.000Z']);
});

test('02:30 does not exist on the day that clocks go forward', () => {
  expect(findInstants({date: '2027-03-14', time: '02:30'}, TIME_ZONE)).toEqual(
    [],
  );
});

test('01:30 occurs twice on the day that clocks go back', () => {
  expect(
    findInstants({date: '2027-11-07', time: '01:30'}, TIME_ZONE).map(toInstant),
  ).toEqual(['2027-11-07T05:30:00.000Z', '2027-11-07T06:30:00.000Z']);
});

test('a duration is elapsed time: 01:30 plus 120 minutes ends at 04:30', () => {
  expect(
    toWallTime(createSpan(toUtc('01:30', '2027-03-14'), 120).end, TIME_ZONE)
      .time,
  ).toBe('04:30');
});

test('a day whose midnight is skipped starts at 01:00', () => {
  expect(
    toWallTime(
      getDaySpan('2027-09-05', 'America/Santiago').start,
      'America/Santiago',
    ),
  ).toEqual({date: '2027-09-05', time: '01:00'});
});

test('wall times agree with Intl and convert back, in any zone', () => {
  const epochMs = fc
    .integer({min: 0, max: 365 * 48})
    .map(halfHours => Date.UTC(2027, 0) + halfHours * 30 * MINUTE_MS);
  const timeZones = fc.constantFrom(
    'UTC',
    TIME_ZONE,
    'Europe/London',
    'Asia/Kathmandu',
    'Australia/Lord_Howe',
  );
  fc.assert(
    fc.property(epochMs, timeZones, (instant, timeZone) => {
      const wallTime = toWallTime(instant, timeZone);
      expect(`${wallTime.date} ${wallTime.time}:00`).toBe(
        new Date(instant).toLocaleString('sv-SE', {timeZone}),
      );
      expect(findInstants(wallTime, timeZone)).toContain(instant);
    }),
  );
});

test.each([
  ['730', '07:30'],
  ['0730', '07:30'],
  ['7', '07:00'],
  ['13', '13:00'],
  ['7:30 PM', '19:30'],
  ['12 a.m.', '00:00'],
  ['19.30', '19:30'],
  ['24:00', null],
  ['13 pm', null],
  ['7:5', null],
])('the typed time %s is read as %s', (text, expectedTime) => {
  expect(parseTimeOfDay(text)).toBe(expectedTime);
});
