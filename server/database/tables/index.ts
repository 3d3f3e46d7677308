import type {AccessTables} from './access';
import type {CaseTables} from './cases';
import type {FacilityTables} from './facility';
import type {InsightTables} from './insights';
import type {PatientTables} from './patients';
import type {TemplateTables} from './templates';
import type {TextTables} from './texts';

/** Names are camelCase here and snake_case in SQL. Timestamps are ISO strings. */
export type Tables = AccessTables &
  FacilityTables &
  TemplateTables &
  PatientTables &
  CaseTables &
  TextTables &
  InsightTables;
