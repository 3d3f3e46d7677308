import type {
  Assignment,
  CaseRecord,
  ConflictKind,
  SetupCheck,
  StepEvent,
  TextPrompt,
} from '@core/api/schemas/cases';
import type {HistoryEvent} from '@core/api/schemas/history';
import type {Generated} from 'kysely';

type CaseKey = {facilityId: string; caseId: string};

/** The fields of a `CaseRecord` that come from other tables. */
type JoinedField =
  | 'patientInitials'
  | 'procedureName'
  | 'requiredRoles'
  | 'surgeonName'
  | 'roomName'
  | 'assignments'
  | 'confirmedConflicts'
  | 'hasFailedText';

export type CaseTables = {
  cases: Omit<CaseRecord, JoinedField | 'textsPaused'> & {
    textsPaused: Generated<boolean>;
    startMovedAt: string | null;
    stepSeconds: Generated<number[]>;
    lateStepCount: Generated<number>;
    hasOpenRole: boolean;
    textPrompt: TextPrompt | null;
    textDecidedAt: string | null;
  };
  assignments: CaseKey & Assignment & {position: number};
  confirmedConflicts: CaseKey & {
    kind: ConflictKind;
    otherCaseId: string | null;
    memberId: string | null;
  };
  stepEvents: CaseKey & StepEvent;
  setupChecks: CaseKey & Omit<SetupCheck, 'byMemberName'>;
  caseActions: CaseKey & {
    actionId: string;
    type: string;
    at: string;
    receivedAt: string;
  };
  caseHistory: CaseKey & {
    id: Generated<number>;
    memberId: string;
    event: HistoryEvent;
    at: string;
  };
};
