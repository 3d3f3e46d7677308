import {createFieldError, requireFound} from '@core/api/ApiError';
import {
  NAME_KINDS,
  type NameKind,
  type NameMatch,
} from '@core/api/schemas/imports';
import {DEFAULT_CASE_MIN, templateInput} from '@core/api/schemas/templates';
import {groupBy, sortBy} from '@core/collections';
import {LIMITS} from '@core/limits';
import {canActAsSurgeon} from '@core/rules/access';
import {BadRowError} from '@core/rules/import/badRows';
import {normalizeHeading} from '@core/rules/import/matchColumns';
import {findNamedRecords} from '@core/rules/import/matchNames';
import type {ImportRow} from '@core/rules/import/readRow';
import type {FacilityContext, MemberScope} from '@server/context';
import {listRooms} from '../../facility/rooms';
import {listRosterEntries} from '../../roster/rosterQueries';
import {saveVersion} from '../../templates/saveTemplate';
import {listTemplates} from '../../templates/templateQueries';
import type {GenerateId} from './createIdGenerator';

type NamedRecord = {
  id: string;
  name: string;
  isUsable: boolean;
  surgeonId?: string;
};
type Directory = Record<NameKind, NamedRecord[]>;

type NameResolver = {
  unknownNames: NameMatch[];
  /** Throws a `BadRowError` for a retired room, a deactivated surgeon or an archived procedure. */
  resolveRow(row: ImportRow): Record<NameKind, NamedRecord>;
};

async function loadDirectory(context: FacilityContext): Promise<Directory> {
  return {
    room: (await listRooms(context)).map(({id, name, active}) => ({
      id,
      name,
      isUsable: active,
    })),
    surgeon: (await listRosterEntries(context))
      .filter(canActAsSurgeon)
      .map(({id, displayName, active}) => ({
        id,
        name: displayName,
        isUsable: active,
      })),
    procedure: (await listTemplates(context, {})).map(
      ({id, name, archived, surgeonId}) => ({
        id,
        name,
        isUsable: !archived,
        surgeonId,
      }),
    ),
  };
}

/** Finds the room, surgeon and procedure of each row, and adds those that are unknown and unmatched. */
export async function resolveNames(
  scope: MemberScope,
  rows: readonly ImportRow[],
  matches: readonly NameMatch[],
  generateId: GenerateId,
): Promise<NameResolver> {
  const {database} = scope;
  const facilityId = scope.facility.id;
  const directory = await loadDirectory(scope);
  const recordsByKey = new Map<string, NamedRecord[]>();
  const unknownNames: NameMatch[] = [];
  const getKey = (kind: NameKind, name: string): string =>
    `${kind} ${normalizeHeading(name)}`;

  /** Of several procedures with one name, the surgeon's own is meant. */
  function findRecord(
    kind: NameKind,
    row: ImportRow,
    surgeonId?: string,
  ): NamedRecord {
    return requireFound(
      sortBy(
        recordsByKey.get(getKey(kind, row[kind])) ?? [],
        record => !record.isUsable,
        record => record.surgeonId !== surgeonId,
      )[0],
      kind,
    );
  }

  async function addRecord(
    kind: NameKind,
    row: ImportRow,
  ): Promise<NamedRecord> {
    const name = row[kind];
    const id = generateId(getKey(kind, name));
    if (kind === 'room') {
      await database
        .insertInto('rooms')
        .values({facilityId, id, name})
        .execute();
    } else if (kind === 'surgeon') {
      await database
        .insertInto('members')
        .values({facilityId, id, displayName: name, role: 'surgeon'})
        .execute();
    } else {
      await saveVersion(
        scope,
        {id, version: 1, surgeonId: findRecord('surgeon', row).id},
        templateInput.parse({
          name,
          expectedMin: row.plannedMin ?? DEFAULT_CASE_MIN,
        }),
      );
    }
    return {id, name, isUsable: true};
  }

  for (const kind of NAME_KINDS) {
    for (const [key, [row]] of groupBy(rows, candidate =>
      getKey(kind, candidate[kind]),
    )) {
      const records = findNamedRecords(kind, row[kind], directory[kind]);
      if (records.length === 0) {
        const targetId = matches.find(
          match => getKey(match.kind, match.name) === key,
        )?.target;
        const target = directory[kind].find(({id}) => id === targetId);
        if (
          unknownNames.push({
            kind,
            name: row[kind],
            target: target?.id ?? null,
          }) > LIMITS.unknownNamesPerImport
        ) {
          throw createFieldError(
            'file',
            `This file has over ${LIMITS.unknownNamesPerImport} unknown rooms, surgeons and procedures. Check its headings, or split it.`,
          );
        }
        records.push(target ?? (await addRecord(kind, row)));
      }
      recordsByKey.set(key, records);
    }
  }

  function resolveRow(row: ImportRow): Record<NameKind, NamedRecord> {
    const surgeon = findRecord('surgeon', row);
    const resolved = {
      surgeon,
      room: findRecord('room', row),
      procedure: findRecord('procedure', row, surgeon.id),
    };
    const unusable = Object.values(resolved).find(({isUsable}) => !isUsable);
    if (unusable) {
      throw new BadRowError(
        `${unusable.name} is retired, deactivated or archived.`,
      );
    }
    return resolved;
  }

  return {unknownNames, resolveRow};
}
