import {LIMITS} from '@core/limits';
import {zipSync} from 'fflate';
import {expect, test} from 'vitest';
import {createTestDeployment} from '../../support/createTestDeployment';
import {
  createTestFacility,
  signUpAdmin,
} from '../../support/createTestFacility';
import {toUploadFile} from '../../support/files';

test('with a 128 MB heap, each limit is refused by name', async () => {
  const {startServer} = await createTestDeployment();
  const {admin, nurse, addTemplate, bookCase} = await createTestFacility(
    await startServer({}, ['--max-old-space-size=128']),
  );
  const sendFile = (name, content) =>
    admin.call(name, {file: toUploadFile(content)});
  const attempts = [
    ['5 to 1440', () => bookCase('08:00', {plannedMin: 1441})],
    ['30 assignments', () => bookCase('08:00', {team: Array(31).fill(nurse)})],
    ['200 steps', () => addTemplate({steps: Array(300_000).fill({})})],
    [
      '500 set-up items',
      () =>
        addTemplate({
          setupItems: Array(501).fill({
            section: 'A',
            name: 'B',
            qty: 1,
            required: true,
          }),
        }),
    ],
    ['1 MB', () => addTemplate({name: 'x'.repeat(1_100_000)})],
    [
      '100 MB',
      () =>
        sendFile('uploadMedia', new Uint8Array(LIMITS.mediaUploadBytes + 1)),
    ],
    ['5 MB', () => sendFile('previewImport', new Uint8Array(20_000_000))],
    [
      '5,000 rows',
      () => sendFile('previewImport', `Patient,MRN\n${'a,b\n'.repeat(5001)}`),
    ],
    [
      '5,000 rows',
      () =>
        sendFile('previewImport', `Patient,MRN\n${'a,b\n'.repeat(1_000_000)}`),
    ],
    [
      '5,000 rows',
      () =>
        sendFile(
          'previewImport',
          zipSync(
            {'xl/worksheets/sheet1.xml': new Uint8Array(30_000_000)},
            {level: 1},
          ),
        ),
    ],
  ];
  for (const [limit, sendRequest] of attempts) {
    await expect(sendRequest()).rejects.toMatchObject({
      status: expect.toBeOneOf([413, 422]),
      message: expect.stringContaining(limit),
    });
  }
});

test('a member past RATE_LIMIT_PER_MIN gets 429, and others do not', async () => {
  const {startServer} = await createTestDeployment();
  const server = await startServer({RATE_LIMIT_PER_MIN: '1'});
  const admin = await signUpAdmin(server);
  await admin.call('getProfile');
  await expect(admin.call('getProfile')).rejects.toMatchObject({status: 429});
  await expect(
    (await signUpAdmin(server)).call('getProfile'),
  ).resolves.toHaveProperty('member');
});
