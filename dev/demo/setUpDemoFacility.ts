import type {Media} from '@core/api/schemas/media';
import type {TeamRole} from '@core/api/schemas/members';
import {LIMITS} from '@core/limits';
import {Readable} from 'node:stream';
import type {SeedClient} from './createSeedClient';
import {ROOM_TEAMS, ROOM_TEMPLATES, SPARE_STAFF} from './demoContent';
import {DEMO_LOGINS, DEMO_PASSWORD} from './demoLogins';
import {drawTrayPhoto} from './drawTrayPhoto';

async function addMember(
  client: SeedClient,
  now: number,
  displayName: string,
  role: TeamRole,
): Promise<string> {
  const login = DEMO_LOGINS.find(({name}) => name === displayName);
  if (!login) {
    return (
      await client.callAt(now, 'createMember', {body: {displayName, role}})
    ).id;
  }
  const {member} = await client.signUpAt(now, {
    email: login.email,
    password: DEMO_PASSWORD,
    displayName,
    role,
    inviteCode: client.facility.inviteCode,
  });
  return (
    await client.callAt(now, 'updateMember', {
      params: {memberId: member.id},
      body: {confirmed: true},
    })
  ).id;
}

async function uploadPhoto(
  client: SeedClient,
  now: number,
  variant: number,
): Promise<Media> {
  return client.callAt(now, 'uploadMedia', {
    body: {kind: 'photo'},
    file: Readable.from([await drawTrayPhoto(variant)]),
  });
}

/** Adds the rooms, staff, logins and templates. */
export async function setUpDemoFacility(
  client: SeedClient,
  now: number,
): Promise<void> {
  const photos: Media[] = [];
  while (photos.length < LIMITS.photosPerStep) {
    photos.push(await uploadPhoto(client, now, photos.length));
  }

  for (const [index, {surgeon, ...crew}] of ROOM_TEAMS.entries()) {
    await client.callAt(now, 'createRoom', {body: {name: `OR ${index + 1}`}});
    const surgeonId = await addMember(client, now, surgeon, 'surgeon');
    for (const [role, name] of Object.entries(crew)) {
      await addMember(client, now, name, role as TeamRole);
    }
    for (const template of ROOM_TEMPLATES[index] ?? []) {
      const firstStepPhotos =
        template.name === 'Total knee' ? photos : photos.slice(0, 1);
      const steps = template.steps?.map((step, stepIndex) => ({
        ...step,
        media:
          stepIndex === 0
            ? firstStepPhotos
            : photos.slice(stepIndex, step.notes ? stepIndex + 2 : 0),
      }));
      const setupItems = template.setupItems?.map((item, itemIndex) => ({
        ...item,
        photoId: itemIndex < 2 ? photos[itemIndex]?.mediaId : null,
      }));
      await client.callAt(now, 'createTemplate', {
        body: {...template, surgeonId, steps, setupItems},
      });
    }
  }

  for (const [name, role] of SPARE_STAFF) {
    await addMember(client, now, name, role);
  }
  // The room teams have no fixed shifts, so that the demo works at any hour.
  for (const [name, start, end] of [
    ['Carla Mendes', '07:00', '15:00'],
    ['Peter Lund', '19:00', '07:00'],
  ] as const) {
    const memberId = await addMember(client, now, name, 'nurse');
    await client.callAt(now, 'saveWeeklyShifts', {
      params: {memberId},
      body: {
        weeklyShifts: [0, 1, 2, 3, 4].map(weekday => ({weekday, start, end})),
      },
    });
  }
}
