import {z} from 'zod';
import {bookingInput, caseRecordSchema} from './cases';
import {
  createOptionalTextInput,
  dateInput,
  idInput,
  idSchema,
} from './primitives';
import {batchPreviewSchema} from './proposals';

export const IMPORT_FIELDS = [
  'patientName',
  'patientGivenName',
  'mrn',
  'procedure',
  'surgeon',
  'room',
  'date',
  'start',
  'duration',
  'end',
] as const;
export type ImportField = (typeof IMPORT_FIELDS)[number];

export const NAME_KINDS = ['room', 'surgeon', 'procedure'] as const;
export type NameKind = (typeof NAME_KINDS)[number];

const dateOrderSchema = z.enum(['month_first', 'day_first']);
export type DateOrder = z.output<typeof dateOrderSchema>;

/** The index of the column that holds each field. */
const columnsSchema = z.partialRecord(
  z.enum(IMPORT_FIELDS),
  z.number().int().min(0),
);
export type ImportColumns = z.output<typeof columnsSchema>;

/** Says which record a name in the file means. A null `target` adds a new one. */
const nameMatchInput = z.object({
  kind: z.enum(NAME_KINDS),
  name: createOptionalTextInput(200),
  target: idInput.nullable(),
});
export type NameMatch = z.output<typeof nameMatchInput>;

export const importOptionsInput = z.object({
  /** Defaults to matching the headings. */
  columns: columnsSchema.optional(),
  dateOrder: dateOrderSchema.optional(),
  /** The day of a file that has times but no dates. */
  defaultDate: dateInput.optional(),
  matches: z.array(nameMatchInput).default([]),
  includesMoves: z.boolean().default(true),
  confirm: bookingInput.shape.confirm,
});
export type ImportOptions = z.output<typeof importOptionsInput>;

const slotSchema = caseRecordSchema.pick({
  roomName: true,
  plannedStart: true,
  plannedMin: true,
  surgeonName: true,
});

export const importPreviewSchema = batchPreviewSchema.extend({
  headings: z.array(z.string()),
  columns: columnsSchema,
  /** While a field is missing or `ambiguousDate` is set, no rows are read. */
  missingFields: z.array(z.enum(IMPORT_FIELDS)),
  /** A date of the file whose day and month cannot be told apart. Answer with `dateOrder`. */
  ambiguousDate: z.string().nullable(),
  unknownNames: z.array(nameMatchInput),
  badRows: z.array(z.object({rowNumber: z.number(), cause: z.string()})),
  unchangedCount: z.number(),
  changes: z.array(
    slotSchema.extend({
      id: idSchema,
      patientInitials: z.string(),
      procedureName: z.string(),
      movedFrom: slotSchema.nullable(),
    }),
  ),
});
export type ImportPreview = z.output<typeof importPreviewSchema>;
export type BadRow = ImportPreview['badRows'][number];
