import type {ConsentCause, Language} from '@core/api/schemas/patients';
import type {Generated} from 'kysely';

export type PatientTables = {
  patients: {
    facilityId: string;
    id: Generated<string>;
    fullName: string;
    firstName: string;
    mrn: string;
    searchText: string;
    createdAt: string;
    deletedAt: string | null;
  };
  contacts: {
    facilityId: string;
    id: Generated<string>;
    sequence: Generated<number>;
    patientId: string;
    name: string;
    phoneE164: string;
    phoneHash: string;
    language: Language;
    consent: Generated<boolean>;
    consentAt: string | null;
  };
  consentChanges: {
    facilityId: string;
    id: Generated<number>;
    contactId: string;
    phoneE164: string | null;
    phoneHash: string;
    consent: boolean;
    cause: ConsentCause;
    memberId: string | null;
    at: string;
  };
  optOuts: {phoneHash: string; at: string};
};
