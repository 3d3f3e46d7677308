import {expect, test} from 'vitest';
import {
  buildCase,
  buildDay,
  buildRunningFields,
} from '../support/buildSchedule';
import {toEpochMs, toUtc} from '../support/time';

function getForecast(id, cases, time = '06:00') {
  return buildDay({cases, now: toEpochMs(time)}).cases.find(
    summary => summary.id === id,
  );
}

const inRoomA = {roomId: 'room-a'};

test('the target is the later ready time minus the prep lead', () => {
  const cases = [
    buildCase('room', '08:00', 60, inRoomA),
    buildCase('surgeon', '07:00', 45, {surgeonId: 's'}),
    buildCase('next', '10:00', 60, {...inRoomA, surgeonId: 's'}),
  ];
  expect(getForecast('next', cases)).toMatchObject({
    roomReadyAt: toUtc('09:30'),
    surgeonReadyAt: toUtc('08:00'),
    targetCheckInAt: toUtc('08:30'),
  });
});

test('the plan stands until someone on the list has checked in', () => {
  const cases = [
    buildCase('first', '08:00', 60, inRoomA),
    buildCase('next', '09:00', 60, inRoomA),
  ];
  expect(getForecast('next', cases, '12:00').expectedStart).toBe(
    toUtc('09:00'),
  );
});

test('a checked-in case is not expected before now', () => {
  const waiting = buildCase('next', '08:00', 60, {
    state: 'checked_in',
    checkedInAt: toUtc('07:00'),
  });
  expect(getForecast('next', [waiting], '08:20').expectedStart).toBe(
    toUtc('08:20'),
  );
});

test('a delay carries down the room and follows the surgeon to another', () => {
  const cases = [
    buildCase('first', '08:00', 60, {
      ...inRoomA,
      ...buildRunningFields('08:30'),
    }),
    buildCase('second', '09:30', 60, {...inRoomA, surgeonId: 's'}),
    buildCase('next', '10:45', 60, {surgeonId: 's'}),
  ];
  expect(getForecast('next', cases, '08:40').expectedStart).toBe(
    toUtc('11:15'),
  );
});

test('a case that started out of turn comes first', () => {
  const cases = [
    buildCase('next', '08:00', 60, inRoomA),
    buildCase('add-on', '12:00', 60, {
      ...inRoomA,
      ...buildRunningFields('07:50'),
    }),
  ];
  expect(getForecast('next', cases, '08:00').expectedStart).toBe(
    toUtc('09:20'),
  );
});

test('a cancelled case is not a previous case', () => {
  const cases = [
    buildCase('first', '08:00', 60, {...inRoomA, state: 'cancelled'}),
    buildCase('next', '09:00', 60, inRoomA),
  ];
  expect(getForecast('next', cases).roomReadyAt).toBe(toUtc('09:00'));
});

test('a surgeon does not wait for a confirmed overlap in another room', () => {
  const confirmedConflicts = [{kind: 'member', caseId: 'first', memberId: 's'}];
  const cases = [
    buildCase('first', '08:00', 120, {surgeonId: 's'}),
    buildCase('next', '09:30', 60, {surgeonId: 's', confirmedConflicts}),
  ];
  expect(getForecast('next', cases).surgeonReadyAt).toBe(toUtc('09:30'));
});
