import {requireFound} from '../../api/ApiError';
import {getUncheckedRequiredItems} from './progress';
import type {Transition} from './types';

export function checkSetupItem(
  {progress, at, actor}: Transition,
  itemId: string,
  checked: boolean,
): void {
  requireFound(
    progress.setupItems.find(({id}) => id === itemId),
    'set-up item',
  );
  // Offline checks arrive in any order, so the later device time wins.
  if (
    progress.setupChecks.some(check => check.itemId === itemId && check.at > at)
  ) {
    return;
  }
  progress.setupChecks = [
    ...progress.setupChecks.filter(check => check.itemId !== itemId),
    {
      itemId,
      checked,
      at,
      byMemberId: actor.id,
      byMemberName: actor.displayName,
    },
  ];
  progress.setupComplete = getUncheckedRequiredItems(progress).length === 0;
}
