import type {RouteInput} from '@core/api/routeTable';
import type {TeamRole} from '@core/api/schemas/members';
import type {TemplateContent} from '@core/api/schemas/templates';

type TemplateBody = RouteInput<'createTemplate'>['body'];
type StepRow = [
  title: string,
  ownerRole: TeamRole,
  expectedMin: number,
  fields?: Partial<TemplateContent['steps'][number]>,
];
type ItemRow = [section: string, name: string, qty: number, required?: boolean];

export const BOTTLENECK_STEP = {
  title: 'Trial components',
  expectedMin: 10,
  medianMin: 14,
};

/** One surgeon and one team per room, in room order. */
export const ROOM_TEAMS = [
  {
    surgeon: 'Dr. Chidi Okafor',
    nurse: 'Mei Sato',
    scrub: 'Raj Desai',
    anesthesia: 'Dr. Hana Kim',
  },
  {
    surgeon: 'Dr. Elena Reyes',
    nurse: 'Priya Nair',
    scrub: 'Owen Walsh',
    anesthesia: 'Dr. Marcus Bell',
  },
  {
    surgeon: 'Dr. Karin Lindqvist',
    nurse: 'Grace Oduya',
    scrub: 'Tom Becker',
    anesthesia: 'Amal Haddad',
  },
  {
    surgeon: 'Dr. Arjun Shah',
    nurse: 'Sofia Marino',
    scrub: 'Jin Park',
    anesthesia: 'Ruth Adler',
  },
] as const;

export const SPARE_STAFF: [string, TeamRole][] = [
  ['Dr. Nina Patel', 'surgeon'],
  ['Lena Fox', 'nurse'],
  ['Diego Alvarez', 'scrub'],
  ['Dr. Ivan Petrov', 'anesthesia'],
  ['Noor Rahman', 'assistant'],
];

const INCISION = {patientMessageKey: 'procedure_started'} as const;
const CLOSING = {patientMessageKey: 'closing'} as const;

function defineTemplate(
  name: string,
  procedureType: string,
  expectedMin: number,
  steps: StepRow[],
  items: ItemRow[],
): TemplateBody {
  return {
    name,
    procedureType,
    expectedMin,
    steps: steps.map(([title, ownerRole, stepMin, fields]) => ({
      title,
      ownerRole,
      expectedMin: stepMin,
      ...fields,
    })),
    setupItems: items.map(([section, itemName, qty, required = true]) => ({
      section,
      name: itemName,
      qty,
      required,
    })),
  };
}

/** The templates of each room's surgeon. */
export const ROOM_TEMPLATES: TemplateBody[][] = [
  [
    defineTemplate(
      'Total knee',
      'Total knee arthroplasty',
      120,
      [
        [
          'Position and prep',
          'nurse',
          20,
          {
            notes:
              'Supine, with a side post and foot rest. Tourniquet high on the thigh.',
          },
        ],
        ['Incision and exposure', 'surgeon', 15, INCISION],
        [
          'Bone cuts',
          'surgeon',
          30,
          {
            notes:
              'Distal femur first. Have a fresh saw blade ready for the tibia.',
          },
        ],
        [
          BOTTLENECK_STEP.title,
          'surgeon',
          BOTTLENECK_STEP.expectedMin,
          {
            milestone: true,
            notes: 'Keep one size up and one size down in the room.',
          },
        ],
        ['Cement implants', 'scrub', 20],
        ['Close and dress', 'surgeon', 20, CLOSING],
      ],
      [
        ['Back table', 'Knee instrument trays', 3],
        ['Back table', 'Bone cement', 2],
        ['Back table', 'Pulse lavage', 1],
        ['Mayo stand', 'Oscillating saw', 1],
        ['Mayo stand', 'No. 10 blade', 2],
        ['On hold', 'Revision stems', 1, false],
      ],
    ),
    defineTemplate(
      'Knee arthroscopy',
      'Knee arthroscopy',
      50,
      [
        ['Position and prep', 'nurse', 10],
        ['Make portals', 'surgeon', 5, INCISION],
        [
          'Inspect the joint',
          'surgeon',
          10,
          {milestone: true, notes: 'Capture a picture of each compartment.'},
        ],
        ['Trim the meniscus', 'surgeon', 15],
        ['Close portals', 'surgeon', 5, CLOSING],
      ],
      [
        ['Back table', '30° arthroscope', 1],
        ['Back table', 'Shaver and blades', 1],
        ['Mayo stand', 'No. 11 blade', 1],
        ['Fluids', 'Saline, 3 L', 2],
      ],
    ),
  ],
  [
    defineTemplate(
      'Cholecystectomy',
      'Laparoscopic cholecystectomy',
      75,
      [
        ['Induce and prep', 'anesthesia', 15],
        ['Place ports', 'surgeon', 10, INCISION],
        ['Dissect and clip', 'surgeon', 35],
        ['Close ports', 'surgeon', 10, CLOSING],
      ],
      [
        ['Back table', 'Laparoscopy set', 1],
        ['Back table', 'Clip applier', 1],
        ['Mayo stand', 'Trocars', 4],
      ],
    ),
    defineTemplate(
      'Ventral hernia',
      'Ventral hernia repair',
      105,
      [
        ['Induce and prep', 'anesthesia', 20],
        ['Expose the defect', 'surgeon', 30, INCISION],
        ['Place mesh', 'surgeon', 35],
        ['Close', 'surgeon', 15, CLOSING],
      ],
      [
        ['Back table', 'Laparotomy set', 1],
        ['On hold', 'Mesh, 15 × 20 cm', 1],
      ],
    ),
  ],
  [
    defineTemplate(
      'Rotator cuff',
      'Rotator cuff repair',
      90,
      [
        ['Block and position', 'anesthesia', 25],
        ['Make portals', 'surgeon', 10, INCISION],
        ['Place anchors', 'surgeon', 40],
        ['Close and sling', 'surgeon', 10, CLOSING],
      ],
      [
        ['Back table', 'Shoulder set', 1],
        ['Back table', 'Suture anchors', 4],
      ],
    ),
    defineTemplate(
      'Carpal tunnel',
      'Carpal tunnel release',
      45,
      [
        ['Local block', 'surgeon', 10],
        ['Release the ligament', 'surgeon', 20, INCISION],
        ['Close and splint', 'surgeon', 10, CLOSING],
      ],
      [['Hand table', 'Hand set', 1]],
    ),
  ],
  [
    defineTemplate(
      'Cataract',
      'Cataract extraction',
      45,
      [
        ['Drops and drape', 'nurse', 12],
        ['Remove the lens', 'surgeon', 15, INCISION],
        ['Insert the implant', 'surgeon', 8],
        ['Seal and shield', 'surgeon', 5, CLOSING],
      ],
      [
        ['Back table', 'Phaco handpiece', 1],
        ['Back table', 'Lens implant', 1],
      ],
    ),
  ],
];

const GIVEN_NAMES = [
  'Alice',
  'Ben',
  'Carmen',
  'Dmitri',
  'Esther',
  'Farid',
  'Gloria',
  'Henry',
  'Imani',
  'José',
  'Keiko',
  'Liam',
  'Nadia',
  'Oscar',
  'Paula',
  'Samuel',
  'Tessa',
];
const SURNAMES = [
  'Brooks',
  'Chen',
  'Dubois',
  'Ellis',
  'Fischer',
  'Hughes',
  'Iyer',
  'Kowalski',
  'Lopez',
  'Mensah',
  'Novak',
  'Olsen',
  'Quinn',
  'Rossi',
  'Singh',
  'Tran',
  'Vega',
  'Weber',
  'Young',
];

export function getPatientName(index: number): string {
  return `${GIVEN_NAMES[index % GIVEN_NAMES.length]} ${SURNAMES[index % SURNAMES.length]}`;
}
