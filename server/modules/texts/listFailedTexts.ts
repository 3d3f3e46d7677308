import type {RouteResponse} from '@core/api/routeTable';
import {toInstant} from '@core/rules/spans';
import {getDaySpan} from '@core/rules/zonedTime';
import type {MemberScope} from '@server/context';
import {isAnyId} from '@server/database/expressions';
import {loadCaseRecords} from '../cases/loadCaseRecords';
import {isOpenFailure} from '../cases/textConditions';
import {toMessageView} from './caseMessages';
import {loadMessages} from './messageQueries';

export async function listFailedTexts(
  scope: MemberScope,
  date: string,
): Promise<RouteResponse<'listFailedTexts'>> {
  const {start, end} = getDaySpan(date, scope.facility.timezone);
  const failures = await loadMessages(scope, eb =>
    eb.and([
      eb('messages.facilityId', '=', scope.facility.id),
      eb('messages.createdAt', '>=', toInstant(start)),
      eb('messages.createdAt', '<', toInstant(end)),
      eb('caseId', 'is not', null),
      isOpenFailure,
    ]),
  );
  const messages = failures.map(message => toMessageView(scope, message));
  return {
    messages,
    cases: await loadCaseRecords(
      scope,
      isAnyId(
        'cases.id',
        messages.map(({caseId}) => caseId),
      ),
    ),
  };
}
