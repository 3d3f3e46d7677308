import {
  IMPORT_FIELDS,
  type ImportColumns,
  type ImportField,
} from '../../api/schemas/imports';
import {normalizeText} from '../searchText';

/** The heading that each field had in the facility's last import. */
export type RememberedHeadings = Partial<Record<ImportField, string>>;

/** Tested against `normalizeHeading`. An earlier pattern outranks a later one. */
const HEADING_PATTERNS: Record<ImportField, RegExp[]> = {
  patientName: [
    /^(patient|pt)?(full)?name$/,
    /^(patient|pt)$/,
    /^(patient)?(lastname|surname|familyname)$/,
  ],
  patientGivenName: [/^(patient)?(first|given)name$/],
  mrn: [
    /^(patient)?mrn(no|number)?$/,
    /^(medicalrecord|record|hospital|chart|patient)(id|no|number)$/,
    /^medicalrecord$/,
  ],
  procedure: [
    /^(planned|primary)?procedure(name|description)?$/,
    /^(surgery|operation|cptdescription)$/,
    /^description$/,
  ],
  surgeon: [
    /^(primary|lead)?surgeon(name)?$/,
    /^(doctor|physician|provider|consultant)$/,
  ],
  room: [
    /^(or|operating)?(room|suite|theatre|theater)(name|no|number)?$/,
    /^(or|ot|location)$/,
  ],
  date: [
    /^(surgery|case|procedure|scheduled|planned|start)?date$/,
    /^(dateof(surgery|service|procedure)|dos|day)$/,
  ],
  start: [
    /^(scheduled|planned|booked)(start|time|starttime)$/,
    /^orschedule$/,
    /^start(time|datetime|s|sat)?$/,
    /^(time|datetime|from)$/,
  ],
  duration: [
    /^(planned|booked|estimated|est|case)?(duration|length)(in)?(min|mins|minutes|h|hrs|hours)?$/,
    /^(planned|booked|estimated|est)?(time)?(min|mins|minutes|hours)$/,
  ],
  end: [
    /^(scheduled|planned|booked)(end|endtime|finish)$/,
    /^(end|finish|stop)(time|s|sat)?$/,
    /^(to|until)$/,
  ],
};

const REQUIRED_FIELDS: ImportField[] = [
  'patientName',
  'mrn',
  'procedure',
  'surgeon',
  'room',
  'start',
];

export function normalizeHeading(heading: string): string {
  return normalizeText(heading).replaceAll(' ', '');
}

export function matchColumns(
  headings: readonly string[],
  remembered: RememberedHeadings,
): ImportColumns {
  const normalizedHeadings = headings.map(normalizeHeading);
  const columns: ImportColumns = {};
  for (const field of IMPORT_FIELDS) {
    const rememberedIndex = remembered[field]
      ? normalizedHeadings.indexOf(remembered[field])
      : -1;
    const patternIndexes = HEADING_PATTERNS[field].map(pattern =>
      normalizedHeadings.findIndex(heading => pattern.test(heading)),
    );
    const index = [rememberedIndex, ...patternIndexes].find(
      candidate => candidate >= 0,
    );
    if (index !== undefined) {
      columns[field] = index;
    }
  }
  return columns;
}

export function findMissingFields(columns: ImportColumns): ImportField[] {
  // A date column may hold the time as well.
  const availableColumns = {...columns, start: columns.start ?? columns.date};
  return REQUIRED_FIELDS.filter(field => availableColumns[field] === undefined);
}
