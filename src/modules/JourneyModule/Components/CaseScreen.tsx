import QueryView from '@components/QueryView';
import Screen from '@components/Screen';
import type {CaseDetail} from '@core/api/schemas/cases';
import {getPlannedSpan} from '@core/rules/scheduling/reservations';
import isAccessError from '@helpers/isAccessError';
import joinDetails from '@helpers/joinDetails';
import translate from '@locales/translate';
import useFacilityTime from '@modules/AccessModule/Hooks/useFacilityTime';
import useCaseQuery from '@modules/SchedulingModule/Hooks/useCaseQuery';
import type {ReactElement, ReactNode} from 'react';
import CaseMenu from './CaseMenu';

type Props = Readonly<{
  caseId: string;
  /** Defaults to the procedure's name. */
  title?: string;
  children(detail: CaseDetail): ReactNode;
}>;

/** The frame of the screens that show one case. */
export default function CaseScreen({
  caseId,
  title,
  children,
}: Props): ReactElement {
  const query = useCaseQuery(caseId);
  const {formatSpan} = useFacilityTime();
  const detail = isAccessError(query.error) ? undefined : query.data;
  return (
    <Screen
      title={title ?? detail?.procedureName ?? translate('cases.case')}
      subtitle={
        detail &&
        joinDetails(
          detail.patientName,
          detail.roomName,
          title ? detail.procedureName : formatSpan(getPlannedSpan(detail)),
        )
      }
      actions={detail && <CaseMenu detail={detail} />}>
      <QueryView query={query}>{children}</QueryView>
    </Screen>
  );
}
