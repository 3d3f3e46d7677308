import type {CaseDetail} from '@core/api/schemas/cases';
import type {TemplateStep} from '@core/api/schemas/templates';
import {MINUTE_MS} from '@core/rules/spans';
import formatList from '@helpers/formatList';

/** Returns who has the step's role at `now`, allowing for relief. Empty if the role is open. */
export default function getStepOwnerNames(
  detail: CaseDetail,
  {ownerRole}: TemplateStep,
  now: number,
): string {
  if (ownerRole === 'surgeon') {
    return detail.surgeonName;
  }
  const elapsedMin = detail.inRoomAt
    ? Math.max(0, now - Date.parse(detail.inRoomAt)) / MINUTE_MS
    : 0;
  const owners = detail.assignments.filter(
    ({role, supervising, fromMin, toMin}) =>
      role === ownerRole &&
      !supervising &&
      fromMin <= elapsedMin &&
      elapsedMin < (toMin ?? Infinity),
  );
  return formatList(owners.map(({displayName}) => displayName));
}
