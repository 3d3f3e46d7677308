import type {Option} from '@components/SegmentedControl';
import {sortBy} from '@core/collections';
import {canActAsSurgeon} from '@core/rules/access';
import {ROLE_LABELS} from '@modules/AccessModule/Helpers/roleLabels';
import useMembersQuery from './useMembersQuery';

/** Returns the active surgeons, then the admins. `selectedId` is included even if deactivated. */
export default function useSurgeonOptions(
  selectedId?: string,
): Option<string>[] {
  const members = useMembersQuery().data?.members ?? [];
  const surgeons = members.filter(
    member =>
      member.id === selectedId || (member.active && canActAsSurgeon(member)),
  );
  return sortBy(surgeons, ({role}) => role !== 'surgeon').map(
    ({id, displayName, role}) => ({
      value: id,
      label: displayName,
      description: ROLE_LABELS[role],
    }),
  );
}
