import type {RouteRequest} from '@core/api/routeTable';
import type {ScheduleTextKind} from '@core/api/schemas/textKinds';
import type {TextSettings} from '@core/api/schemas/texts';
import type {MemberScope} from '@server/context';
import {runWithFacilityLock} from '../facility/lockFacility';
import {updateFacility} from '../facility/settings';
import {getSendingStatus} from './getSendingStatus';

export async function getTextSettings(
  scope: MemberScope,
): Promise<TextSettings> {
  const settings = await scope.database
    .selectFrom('facilities')
    .select(['scheduleTextKinds', 'textWording as customWording'])
    .where('id', '=', scope.facility.id)
    .executeTakeFirstOrThrow();
  return {
    ...settings,
    sendingStatus: getSendingStatus(scope, scope.facility.id),
  };
}

export function saveScheduleTextKinds(
  scope: MemberScope,
  kinds: readonly ScheduleTextKind[],
): Promise<unknown> {
  return updateFacility(scope, {scheduleTextKinds: [...new Set(kinds)]});
}

export function saveWording(
  scope: MemberScope,
  {kind, language, text}: RouteRequest<'saveWording'>['body'],
): Promise<unknown> {
  return runWithFacilityLock(scope, async transaction => {
    const {customWording} = await getTextSettings(transaction);
    const otherWording = customWording.filter(
      custom => custom.kind !== kind || custom.language !== language,
    );
    return updateFacility(transaction, {
      textWording: JSON.stringify(
        text === null
          ? otherWording
          : [...otherWording, {kind, language, text}],
      ),
    });
  });
}
