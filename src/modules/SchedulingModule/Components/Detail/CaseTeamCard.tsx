import InitialsAvatar from '@components/InitialsAvatar';
import ListRow from '@components/ListRow';
import SectionCard from '@components/SectionCard';
import type {CaseDetail} from '@core/api/schemas/cases';
import {findOpenRoles} from '@core/rules/scheduling/openRoles';
import {getPlannedSpan} from '@core/rules/scheduling/reservations';
import translate from '@locales/translate';
import {ROLE_LABELS} from '@modules/AccessModule/Helpers/roleLabels';
import useFacilityTime from '@modules/AccessModule/Hooks/useFacilityTime';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {describeSlot} from '../../Helpers/describeAdvice';

type Props = Readonly<{detail: CaseDetail}>;

export default function CaseTeamCard({detail}: Props): ReactElement {
  const time = useFacilityTime();
  const caseSpan = getPlannedSpan(detail);
  return (
    <SectionCard title={translate('cases.team')}>
      <View>
        <ListRow
          leading={<InitialsAvatar name={detail.surgeonName} />}
          title={detail.surgeonName}
          subtitle={ROLE_LABELS.surgeon}
        />
        {detail.assignments.map((assignment, index) => (
          <ListRow
            key={index}
            leading={<InitialsAvatar name={assignment.displayName} />}
            title={assignment.displayName}
            subtitle={describeSlot(assignment, caseSpan, time)}
          />
        ))}
        {findOpenRoles(detail).map((openRole, index) => (
          <ListRow
            key={index}
            leading={<InitialsAvatar name="?" tone="warning" />}
            tone="warning"
            title={translate('cases.unassigned')}
            subtitle={describeSlot(openRole, caseSpan, time)}
          />
        ))}
      </View>
    </SectionCard>
  );
}
