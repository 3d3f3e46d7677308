import sharp from 'sharp';
import {describe, expect, test} from 'vitest';
import {createTestFacility} from '../support/createTestFacility';
import {
  createPhoto,
  createVideo,
  toUploadFile,
  VIDEO_LOCATION,
} from '../support/files';
import {startTestServer} from '../support/startTestServer';

const server = await startTestServer();

const STEPS = ['Prep', 'Repair'].map(title => ({title, ownerRole: 'surgeon'}));
const TRAY = {section: 'Back table', name: 'Tray', qty: 1, required: true};

async function createFacility() {
  const facility = await createTestFacility(server, {
    steps: STEPS,
    setupItems: [TRAY],
  });
  const {admin, template} = facility;
  return {
    ...facility,
    saveTemplate: (changes, client = admin) =>
      client.call('updateTemplate', {
        params: {templateId: template.id},
        body: {...template, ...changes},
      }),
    uploadFile: (kind, content) =>
      admin.call('uploadMedia', {body: {kind}, file: toUploadFile(content)}),
    async downloadFile({mediaId}, headers = {}) {
      const response = await fetch(server.backend.getMediaUrl(mediaId), {
        headers: {
          ...headers,
          authorization: `Bearer ${admin.session.accessToken}`,
        },
      });
      return Buffer.from(await response.arrayBuffer());
    },
  };
}

describe('versions', () => {
  test('a booked case keeps its version', async () => {
    const {template, bookCase, getCase, saveTemplate} = await createFacility();
    const {id} = await bookCase('08:00');
    await saveTemplate({steps: []});
    expect(await getCase(id)).toMatchObject({
      templateVersion: 1,
      latestTemplateVersion: 2,
      steps: template.steps,
    });
  });

  test('"Use latest version" keeps the checks of items that remain', async () => {
    const {admin, template, bookCase, updateCase, saveTemplate} =
      await createFacility();
    const booked = await bookCase('08:00');
    await admin.sendAction(
      'checkSetupItem',
      {caseId: booked.id, itemId: template.setupItems[0].id},
      {checked: true},
    );
    await saveTemplate({
      setupItems: [...template.setupItems, {...TRAY, name: 'Saw'}],
    });
    expect(await updateCase(booked, {useLatestTemplate: true})).toMatchObject({
      templateVersion: 2,
      setupComplete: false,
      setupChecks: [{checked: true}],
    });
  });

  test('a step cannot be removed while a case in the room uses the version', async () => {
    const {admin, template, bookCase, saveTemplate} = await createFacility();
    await admin.recordMilestone((await bookCase('08:00')).id, 'in_room');
    await expect(
      saveTemplate({steps: template.steps.slice(1)}),
    ).rejects.toMatchObject({code: 'template_in_use'});
  });

  test('saving over a newer version is refused', async () => {
    const {saveTemplate} = await createFacility();
    await saveTemplate({name: 'First edit'});
    await expect(saveTemplate({name: 'Second edit'})).rejects.toMatchObject({
      code: 'stale',
    });
  });

  test('a surgeon cannot edit a colleague’s template', async () => {
    const {joinAs, saveTemplate} = await createFacility();
    await expect(
      saveTemplate({}, await joinAs('surgeon')),
    ).rejects.toMatchObject({status: 403});
  });
});

describe('media', () => {
  test('a photo is stored upright and without its location', async () => {
    const {uploadFile, downloadFile} = await createFacility();
    const metadata = await sharp(
      await downloadFile(await uploadFile('photo', await createPhoto())),
    ).metadata();
    expect(metadata).toMatchObject({width: 20, height: 40});
    expect(metadata.exif).toBeUndefined();
  });

  test('a photo of pure noise is compressed to 2 MB', async () => {
    const {uploadFile, downloadFile} = await createFacility();
    const noise = await sharp({
      create: {
        width: 2048,
        height: 2048,
        channels: 3,
        noise: {type: 'gaussian', mean: 128, sigma: 90},
      },
    })
      .jpeg({quality: 100})
      .toBuffer();
    expect(
      (await downloadFile(await uploadFile('photo', noise))).length,
    ).toBeLessThanOrEqual(2_000_000);
  });

  test('a 60-second video is stored without its location', async () => {
    const {uploadFile, downloadFile} = await createFacility();
    const video = await createVideo(60);
    const media = await uploadFile('video', video);
    expect(media.durationSec).toBe(60);
    expect(
      [Buffer.from(video), await downloadFile(media)].map(bytes =>
        bytes.includes(VIDEO_LOCATION),
      ),
    ).toEqual([true, false]);
  });

  test('a video can be fetched in ranges', async () => {
    const {uploadFile, downloadFile} = await createFacility();
    expect(
      String(
        await downloadFile(await uploadFile('video', await createVideo(1)), {
          range: 'bytes=4-7',
        }),
      ),
    ).toBe('ftyp');
  });

  test.each([
    ['a 61-second video', 'video', () => createVideo(61), '60 s'],
    ['a photo sent as a video', 'video', createPhoto, 'not a video'],
    [
      'an SVG sent as a photo',
      'photo',
      () => '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>',
      'not a photo',
    ],
  ])(
    '%s is refused',
    async (_description, kind, createContent, expectedText) => {
      const {uploadFile} = await createFacility();
      await expect(
        uploadFile(kind, await createContent()),
      ).rejects.toMatchObject({
        status: 422,
        message: expect.stringContaining(expectedText),
      });
    },
  );
});
