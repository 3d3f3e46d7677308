import {ApiError, requireFound} from '@core/api/ApiError';
import type {Media, MediaKind} from '@core/api/schemas/media';
import {DAY_MS, toInstant} from '@core/rules/spans';
import {
  getNowInstant,
  type FacilityContext,
  type ServerContext,
} from '@server/context';
import {isAnyId} from '@server/database/expressions';
import {randomUUID} from 'node:crypto';
import {mkdir, open, rm, writeFile} from 'node:fs/promises';
import path from 'node:path';

const UNUSED_MEDIA_LIFETIME_MS = 7 * DAY_MS;
const EXTENSIONS: Record<MediaKind, string> = {photo: 'jpg', video: 'mp4'};
const UPLOAD_SUFFIX = '.upload';

async function flushToDisk(filePath: string): Promise<void> {
  const handle = await open(filePath, 'r+');
  await handle.sync().finally(() => handle.close());
}

/** The converters load large libraries, which most server processes never need. */
async function convertFile(
  kind: MediaKind,
  inputPath: string,
  outputPath: string,
): Promise<number | null> {
  if (kind === 'video') {
    return (await import('./convertVideo')).convertVideo(inputPath, outputPath);
  }
  await (await import('./convertPhoto')).convertPhoto(inputPath, outputPath);
  return null;
}

export async function storeMedia(
  context: FacilityContext,
  kind: MediaKind,
  file: AsyncIterable<Uint8Array>,
): Promise<Media> {
  const {database, config, clock, logger} = context;
  const key = {facilityId: context.facility.id, id: randomUUID()};
  const storagePath = `${key.facilityId}/${key.id}.${EXTENSIONS[kind]}`;
  const filePath = path.join(config.MEDIA_DIR, storagePath);
  // The row comes first, so that `deleteUnusedMedia` finds whatever a crash leaves on disk.
  await database
    .insertInto('media')
    .values({
      ...key,
      kind,
      storagePath,
      expiresAt: toInstant(clock.now() + UNUSED_MEDIA_LIFETIME_MS),
    })
    .execute();
  try {
    await mkdir(path.dirname(filePath), {recursive: true});
    await writeFile(filePath + UPLOAD_SUFFIX, file);
    const durationSec = await convertFile(
      kind,
      filePath + UPLOAD_SUFFIX,
      filePath,
    );
    await flushToDisk(filePath);
    await database
      .updateTable('media')
      .set({durationSec})
      .where(eb => eb.and(key))
      .execute();
    return {mediaId: key.id, kind, storagePath, durationSec};
  } catch (error) {
    if (error instanceof ApiError) {
      throw error;
    }
    logger.error({error}, 'Cannot store a file in MEDIA_DIR');
    throw new ApiError(
      503,
      'storage_unavailable',
      'The server cannot store files right now. Try again later.',
    );
  } finally {
    // If this fails too, `deleteUnusedMedia` removes the file later.
    await rm(filePath + UPLOAD_SUFFIX).catch(() => undefined);
  }
}

export async function getMediaFile(
  {database, facility}: FacilityContext,
  id: string,
): Promise<Pick<Media, 'storagePath'>> {
  const media = await database
    .selectFrom('media')
    .select('storagePath')
    .where(eb => eb.and({facilityId: facility.id, id}))
    .executeTakeFirst();
  return requireFound(media, 'file');
}

/** Marks the facility's media among `ids` as used by a template, and returns them. */
export function retainMedia(
  {database, facility}: FacilityContext,
  ids: readonly string[],
): Promise<Media[]> {
  return database
    .updateTable('media')
    .set({expiresAt: null})
    .where('facilityId', '=', facility.id)
    .where(isAnyId('id', ids))
    .returning(['id as mediaId', 'kind', 'storagePath', 'durationSec'])
    .execute();
}

export async function deleteUnusedMedia(context: ServerContext): Promise<void> {
  const expired = await context.database
    .deleteFrom('media')
    .where('expiresAt', '<', getNowInstant(context))
    .returning('storagePath')
    .execute();
  for (const storagePath of expired.flatMap(media => [
    media.storagePath,
    media.storagePath + UPLOAD_SUFFIX,
  ])) {
    await rm(path.join(context.config.MEDIA_DIR, storagePath), {force: true});
  }
}
