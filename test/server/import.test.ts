import {strToU8, zipSync} from 'fflate';
import {expect, test} from 'vitest';
import {createTestFacility} from '../support/createTestFacility';
import {toUploadFile} from '../support/files';
import {startTestServer} from '../support/startTestServer';
import {toUtc} from '../support/time';

const server = await startTestServer();

const HEADINGS = 'Patient,MRN,Procedure,Surgeon,Room';
const NAMES = 'José Núñez,007,Total knee,Okafor,1';
const buildFile = (...rows) =>
  [`${HEADINGS},Date,Start,Minutes`, ...rows].join('\n');
const CLEAN_FILE = buildFile(`${NAMES},2027-01-13,13:30,90`);

/** A workbook whose start is stored a hair before 13:30, as spreadsheets do. */
function buildWorkbook(extraRowXml = '') {
  const toTextCells = line =>
    line.split(',').map(text => `t="inlineStr"><is><t>${text}</t></is>`);
  const rows = [
    toTextCells(`${HEADINGS},Start,Minutes`),
    [...toTextCells(NAMES), 's="1"><v>46400.56249999</v>', '><v>90</v>'],
  ];
  const sheetXml = rows
    .map(
      (cells, row) =>
        `<row r="${row + 1}">${cells.map((cell, column) => `<c r="${'ABCDEFG'[column]}${row + 1}" ${cell}</c>`).join('')}</row>`,
    )
    .join('');
  return zipSync({
    'xl/workbook.xml': strToU8(
      '<workbook xmlns:r="r"><sheets><sheet name="List" sheetId="1" r:id="rId1"/></sheets></workbook>',
    ),
    'xl/_rels/workbook.xml.rels': strToU8(
      '<Relationships><Relationship Id="rId1" Type="http://schemas.openxmlformats.org/officeDocument/2006/relationships/worksheet" Target="worksheets/sheet1.xml"/><Relationship Id="rId2" Type="http://schemas.openxmlformats.org/officeDocument/2006/relationships/styles" Target="styles.xml"/></Relationships>',
    ),
    'xl/styles.xml': strToU8(
      '<styleSheet><cellXfs><xf numFmtId="0"/><xf numFmtId="22"/></cellXfs></styleSheet>',
    ),
    'xl/worksheets/sheet1.xml': strToU8(
      `<worksheet><sheetData>${sheetXml}${extraRowXml}</sheetData></worksheet>`,
    ),
  });
}

async function createFacility() {
  const facility = await createTestFacility(server);
  const sendFile =
    name =>
    (content, body = {}) =>
      facility.admin.call(name, {body, file: toUploadFile(content)});
  return {
    ...facility,
    previewFile: sendFile('previewImport'),
    importFile: sendFile('applyImport'),
  };
}

// A preview saves nothing, so the tests that only preview share a facility.
const {previewFile: previewSharedFile} = await createFacility();

test.each([
  ['a clean file', CLEAN_FILE],
  ['a workbook', buildWorkbook()],
  [
    'semicolons, a byte order mark and CRLF',
    `\ufeff${CLEAN_FILE.replaceAll(',', ';').replaceAll('\n', '\r\n')}`,
  ],
  [
    'tabs under a title and empty rows',
    `List for Wednesday, final\n\n${CLEAN_FILE.replaceAll(',', '\t').replace('\n', '\n\t\t\n')}\n\n`,
  ],
  [
    'a day-first date and a 12-hour time',
    buildFile(`${NAMES},13.1.27,1:30 p.m.,1h30`),
  ],
  [
    'a written date',
    buildFile(`${NAMES},"Wednesday, January 13th, 2027",1330,90 min`),
  ],
  [
    'date and time in one column, with an end time',
    `${HEADINGS.toUpperCase()},Start,End\n${NAMES},01/13/2027 01:30 PM,15:00`,
  ],
  [
    'an instant with an offset',
    `${HEADINGS},Start,Duration (hours)\n${NAMES},2027-01-13T18:30:00Z,1.5`,
  ],
])('%s gives the same case', async (_description, content) => {
  expect(await previewSharedFile(content)).toMatchObject({
    badRows: [],
    unknownNames: [],
    changes: [
      {
        patientInitials: 'J.N.',
        roomName: 'OR 1',
        surgeonName: 'Dr. Chidi Okafor',
        plannedStart: toUtc('13:30', '2027-01-13'),
        plannedMin: 90,
      },
    ],
  });
});

test.each([
  [`${NAMES},2027-02-30,13:30,90`, 'The date “2027-02-30” cannot be read.'],
  [`${NAMES},2027-03-14,02:30,90`, 'does not exist'],
  [`${NAMES},2027-01-14,13:30,1.5`, 'The duration “1.5” cannot be read.'],
  [
    `${NAMES},2027-01-13,16:00,90`,
    'Row 2 has the same patient, procedure and day.',
  ],
  [
    'Ann Lee,007,Total knee,Okafor,1,2027-01-14,13:30,90',
    'MRN 007 belongs to José Núñez, not Ann Lee.',
  ],
  ['Ann Lee,,Total knee,Okafor,1,2027-01-14,13:30,90', 'MRN is missing.'],
])('the row %s is reported with its cause', async (row, cause) => {
  expect((await previewSharedFile(`${CLEAN_FILE}\n${row}`)).badRows).toEqual([
    {rowNumber: 3, cause: expect.stringContaining(cause)},
  ]);
});

test('a date whose day and month cannot be told apart is asked about', async () => {
  const content = buildFile(`${NAMES},02/03/2027,13:30,90`);
  expect(await previewSharedFile(content)).toMatchObject({
    ambiguousDate: '02/03/2027',
    changes: [],
  });
  expect(
    (await previewSharedFile(content, {dateOrder: 'day_first'})).changes,
  ).toMatchObject([{plannedStart: toUtc('13:30', '2027-03-02')}]);
});

test('a preview saves nothing', async () => {
  const {admin, previewFile} = await createFacility();
  await previewFile(CLEAN_FILE);
  expect((await admin.call('listPatients', {query: {}})).patients).toEqual([]);
});

test('a second import adds nothing', async () => {
  const {importFile} = await createFacility();
  await importFile(CLEAN_FILE);
  expect(
    await importFile(CLEAN_FILE.replace('José Núñez', '"NUNEZ, JOSE"')),
  ).toEqual({bookedCount: 0, movedCount: 0});
});

test('a changed time is offered as a move', async () => {
  const {importFile, previewFile} = await createFacility();
  await importFile(CLEAN_FILE);
  expect(
    (await previewFile(CLEAN_FILE.replace('13:30', '14:00'))).changes,
  ).toMatchObject([{movedFrom: {plannedStart: toUtc('13:30', '2027-01-13')}}]);
});

test('the preview’s keys confirm conflicts between records that the import adds', async () => {
  const {importFile, previewFile} = await createFacility();
  const content = buildFile(
    'Ann Lee,1,Hernia,Dr. New,Annex,2027-01-13,08:00,60',
    'Bo Ray,2,Hernia,Dr. New,Annex,2027-01-13,08:30,60',
  );
  const {conflicts} = await previewFile(content);
  expect(conflicts.map(({kind}) => kind)).toEqual(['room', 'member']);
  expect(
    await importFile(content, {confirm: {keys: conflicts.map(({key}) => key)}}),
  ).toMatchObject({bookedCount: 2});
});

test('corrected columns and matched names are remembered', async () => {
  const {otherRoom, importFile, previewFile} = await createFacility();
  const content = CLEAN_FILE.replace('Surgeon', 'Service').replace(
    'Okafor,1',
    'Okafor,Main B',
  );
  const {columns, missingFields} = await previewFile(content);
  expect(missingFields).toEqual(['surgeon']);
  await importFile(content, {
    columns: {...columns, surgeon: 3},
    matches: [{kind: 'room', name: 'Main B', target: otherRoom.id}],
  });
  expect(await previewFile(content)).toMatchObject({
    unchangedCount: 1,
    changes: [],
  });
});

test('a workbook with a stray value in its last cell is refused without exhausting memory', async () => {
  const {previewFile} = await createFacility();
  await expect(
    previewFile(
      buildWorkbook('<row r="1048576"><c r="XFD1048576"><v>1</v></c></row>'),
    ),
  ).rejects.toMatchObject({
    status: 422,
    message: expect.stringContaining('too many cells'),
  });
});
