import type {CaseDetail} from '@core/api/schemas/cases';
import {getUncheckedRequiredItems} from '@core/rules/journey/progress';

export default function getSetupCounts(detail: CaseDetail): {
  readyCount: number;
  requiredCount: number;
} {
  const requiredCount = detail.setupItems.filter(
    ({required}) => required,
  ).length;
  return {
    requiredCount,
    readyCount: requiredCount - getUncheckedRequiredItems(detail).length,
  };
}
