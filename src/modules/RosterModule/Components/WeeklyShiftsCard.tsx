import ActionButton from '@components/ActionButton';
import AppText from '@components/AppText';
import IconAction from '@components/IconAction';
import ListRow from '@components/ListRow';
import SectionCard from '@components/SectionCard';
import type {RosterEntry} from '@core/api/schemas/members';
import useBackendMutation from '@hooks/useBackendMutation';
import useSnackbar from '@hooks/useSnackbar';
import translate from '@locales/translate';
import {useState, type ReactElement} from 'react';
import {
  formatShift,
  formatWeekdays,
  groupWeeklyShifts,
  type ShiftPattern,
} from '../Helpers/formatShifts';
import WeeklyShiftForm from './WeeklyShiftForm';

type Props = Readonly<{member: RosterEntry}>;

export default function WeeklyShiftsCard({member}: Props): ReactElement {
  const {showResult} = useSnackbar();
  const update = useBackendMutation('saveWeeklyShifts', ['roster']);
  const [editedIndex, setEditedIndex] = useState<number>();
  const patterns = groupWeeklyShifts(member.weeklyShifts);

  function replacePattern(
    index: number,
    replacements: ShiftPattern[],
  ): Promise<unknown> {
    const weeklyShifts = [
      ...patterns.slice(0, index),
      ...replacements,
      ...patterns.slice(index + 1),
    ].flatMap(({weekdays, ...shift}) =>
      weekdays.map(weekday => ({...shift, weekday})),
    );
    return update.mutateAsync({
      params: {memberId: member.id},
      body: {weeklyShifts},
    });
  }

  return (
    <SectionCard
      title={translate('roster.weeklyShifts')}
      action={
        <ActionButton
          variant="text"
          icon="plus"
          label={translate('roster.addShift')}
          onPress={() => setEditedIndex(patterns.length)}
        />
      }>
      {patterns.length === 0 && (
        <AppText tone="muted">{translate('roster.alwaysOnShift')}</AppText>
      )}
      {patterns.map((pattern, index) => (
        <ListRow
          key={formatShift(pattern)}
          icon="calendar-week-outline"
          title={formatWeekdays(pattern.weekdays)}
          subtitle={formatShift(pattern)}
          onPress={() => setEditedIndex(index)}
          action={
            <IconAction
              icon="delete-outline"
              label={translate('common.removeName', {
                name: formatShift(pattern),
              })}
              onPress={() =>
                showResult(
                  replacePattern(index, []),
                  translate('roster.shiftRemoved'),
                )
              }
            />
          }
        />
      ))}
      {editedIndex !== undefined && (
        <WeeklyShiftForm
          pattern={patterns[editedIndex]}
          onSave={pattern => replacePattern(editedIndex, [pattern])}
          onClose={() => setEditedIndex(undefined)}
        />
      )}
    </SectionCard>
  );
}
