import type {TextSettings} from '@core/api/schemas/texts';
import {isFacilityApproved} from '@server/config';
import type {ServerContext} from '@server/context';

/** `facilityId` is null for an answer to a number that no facility has texted, which needs no approval. */
export function getSendingStatus(
  {messageSender, config}: ServerContext,
  facilityId: string | null,
): TextSettings['sendingStatus'] {
  if (!messageSender) {
    return 'no_sender';
  }
  return facilityId && !isFacilityApproved(config, facilityId)
    ? 'not_approved'
    : 'ready';
}
