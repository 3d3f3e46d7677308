import type {FacilityContext} from '@server/context';
import {createHash} from 'node:crypto';

export type GenerateId = (recordKey: string) => string;

/** Returns a function that gives a record the same UUID in the preview and in the import, so that conflict keys match. */
export async function createIdGenerator({
  database,
  facility,
}: FacilityContext): Promise<GenerateId> {
  const {importCount} = await database
    .selectFrom('facilities')
    .select('importCount')
    .where('id', '=', facility.id)
    .executeTakeFirstOrThrow();
  return recordKey =>
    createHash('sha256')
      .update(JSON.stringify([facility.id, importCount, recordKey]))
      .digest('hex')
      .replace(/^(.{8})(.{4}).(.{3}).(.{3})(.{12}).*/, '$1-$2-8$3-8$4-$5');
}
