import ActionButton from '@components/ActionButton';
import AppText from '@components/AppText';
import IconAction from '@components/IconAction';
import ListRow from '@components/ListRow';
import SectionCard from '@components/SectionCard';
import type {MemberAvailability, Shift} from '@core/api/schemas/availability';
import formatDate from '@helpers/formatDate';
import useBackendMutation from '@hooks/useBackendMutation';
import useDisclosure from '@hooks/useDisclosure';
import useSnackbar from '@hooks/useSnackbar';
import translate from '@locales/translate';
import type {ReactElement} from 'react';
import {formatShift} from '../Helpers/formatShifts';
import ShiftOverrideForm from './ShiftOverrideForm';

type Props = Readonly<{
  memberId: string;
  shiftOverrides: MemberAvailability['shiftOverrides'];
}>;

export default function ShiftOverridesCard({
  memberId,
  shiftOverrides,
}: Props): ReactElement {
  const {showResult} = useSnackbar();
  const update = useBackendMutation('saveShiftOverride', ['roster']);
  const form = useDisclosure();
  const saveOverride = (
    date: string,
    shifts: Shift[] | null,
  ): Promise<unknown> =>
    update.mutateAsync({params: {memberId}, body: {date, shifts}});
  return (
    <SectionCard
      title={translate('roster.overrides')}
      action={
        <ActionButton
          variant="text"
          icon="plus"
          label={translate('common.add')}
          accessibilityLabel={translate('roster.addOverride')}
          onPress={form.open}
        />
      }>
      {shiftOverrides.length === 0 && (
        <AppText tone="muted">{translate('roster.noOverrides')}</AppText>
      )}
      {shiftOverrides.map(({date, shifts}) => (
        <ListRow
          key={date}
          icon="calendar-edit-outline"
          title={formatDate(date)}
          subtitle={
            shifts.map(formatShift).join(', ') || translate('roster.notWorking')
          }
          action={
            <IconAction
              icon="delete-outline"
              label={translate('common.removeName', {name: formatDate(date)})}
              onPress={() =>
                showResult(
                  saveOverride(date, null),
                  translate('roster.overrideRemoved'),
                )
              }
            />
          }
        />
      ))}
      {form.isOpen && (
        <ShiftOverrideForm onSave={saveOverride} onClose={form.close} />
      )}
    </SectionCard>
  );
}
