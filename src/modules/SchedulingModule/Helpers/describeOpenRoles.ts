import type {CaseRecord} from '@core/api/schemas/cases';
import {findOpenRoles} from '@core/rules/scheduling/openRoles';
import translate from '@locales/translate';
import {ROLE_LABELS} from '@modules/AccessModule/Helpers/roleLabels';

/** Returns "Needs scrub", "Needs 3 roles", or an empty string for a fully staffed case. */
export default function describeOpenRoles(record: CaseRecord): string {
  const [first, ...others] = findOpenRoles(record);
  if (!first) {
    return '';
  }
  return others.length > 0
    ? translate('cases.openRoleCount', {count: others.length + 1})
    : translate('booking.advice.openRole', {
        slot: ROLE_LABELS[first.role].toLowerCase(),
      });
}
