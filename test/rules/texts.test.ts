import {LANGUAGES} from '@core/api/schemas/patients';
import {CASE_TEXT_KINDS} from '@core/api/schemas/textKinds';
import {deriveFirstName} from '@core/rules/personNames';
import {parseMobileNumber} from '@core/rules/phoneNumbers';
import {classifyReply} from '@core/rules/texts/classifyReply';
import {DEFAULT_WORDING} from '@core/rules/texts/defaultWording';
import {composeText, findWordingError} from '@core/rules/texts/wording';
import {SegmentedMessage} from 'sms-segments-calculator';
import {expect, test} from 'vitest';
import {TIME_ZONE, toEpochMs} from '../support/time';

const REPLIES = {
  stop: [
    'STOP',
    'Stop. Thanks',
    'revoke',
    'opt-out',
    'Please stop!',
    'stop stop 🛑',
    '"STOP"',
    'ARRÊT',
    'Baja, por favor',
    'stop texting me',
    'Don’t text me again',
    'I do not want these messages',
    'take me off this list',
    'No me envíen más mensajes',
    'Ne m’envoyez plus de SMS',
  ],
  wrong_number: ['Wrong number', 'Número equivocado'],
  start: ['START', 'unstop'],
  help: ['help', 'AYUDA'],
  reaction: [
    'Loved “Harborview: Maria is in recovery as of 9:00 AM. Reply STOP to opt out.”',
    '👍 to "Harborview: Maria checked in. Reply STOP to opt out."',
  ],
  other: [
    'When will it end?',
    'Please don’t stop texting me',
    'Why did you stop sending updates?',
    'Can we cancel tomorrow?',
    'I will stop by at 3',
    'Can someone take me to the waiting room',
    'yes',
  ],
};

test.each(
  Object.entries(REPLIES).flatMap(([kind, bodies]) =>
    bodies.map(body => [body, kind]),
  ),
)('the reply %j is %s', (body, expectedKind) => {
  expect(classifyReply(body)).toBe(expectedKind);
});

test.each(Object.keys(DEFAULT_WORDING))(
  'the default English %s text fits one segment',
  kind => {
    const facts = {
      facility: {name: 'St. Mary’s Surgery Center', timezone: TIME_ZONE},
      language: 'en',
      firstName: 'Christopher',
      occurredAt: toEpochMs('12:30'),
    };
    expect(
      new SegmentedMessage(composeText(DEFAULT_WORDING[kind].en, facts))
        .segmentsCount,
    ).toBe(1);
  },
);

test.each(CASE_TEXT_KINDS)(
  'the default %s wording passes the checks for custom wording',
  kind => {
    expect(
      LANGUAGES.map(language =>
        findWordingError(kind, DEFAULT_WORDING[kind][language]),
      ),
    ).toEqual([null, null]);
  },
);

test.each([
  ['Maria Gomez', 'Maria'],
  ['Gomez, Maria Elena', 'Maria'],
  ['Dr. Maria Gomez', 'Maria'],
  ['John Smith, Jr.', 'John'],
  ["VAN DYKE, D'ARCY", "D'Arcy"],
  ['Mrs. Gomez', ''],
])('the first name of %j is %j', (fullName, expectedName) => {
  expect(deriveFirstName(fullName)).toBe(expectedName);
});

test.each([
  '201.555.0123',
  '1 (201) 555–0123',
  'tel:+1-201-555-0123',
  '\u202a+1 201\u00a0555\u20110123\u202c',
  '２０１５５５０１２３',
])('the pasted number %j is read', text => {
  expect(parseMobileNumber(text, 'US')).toBe('+12015550123');
});
