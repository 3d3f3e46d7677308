import type {IconName} from '@components/AppIcon';
import Column from '@components/Column';
import ListRow from '@components/ListRow';
import SectionHeading from '@components/SectionHeading';
import type {CaseRecord, Conflict} from '@core/api/schemas/cases';
import type {DaySchedule} from '@core/rules/scheduling/DaySchedule';
import {findFixes, type Fix} from '@core/rules/scheduling/fixes';
import formatList from '@helpers/formatList';
import joinDetails from '@helpers/joinDetails';
import translate from '@locales/translate';
import {ROLE_LABELS} from '@modules/AccessModule/Helpers/roleLabels';
import {radius, spacing} from '@styles/layout';
import {useAppTheme} from '@styles/theme';
import {useMemo, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {describeAdvice} from '../../Helpers/describeAdvice';
import getCandidateStatus from '../../Helpers/getCandidateStatus';
import usePlanNames, {type PlanNames} from '../../Hooks/usePlanNames';

type Props = Readonly<{
  draft: CaseRecord;
  conflicts: readonly Conflict[];
  day: DaySchedule;
  onFix(draft: CaseRecord): void;
}>;

function describeFix(
  fix: Fix,
  original: CaseRecord,
  names: PlanNames,
  now: number,
): {icon: IconName; title: string; subtitle: string} {
  const {draft, replacements} = fix;
  const subtitle = joinDetails(
    ...(replacements.length === 1
      ? replacements.map(candidate =>
          joinDetails(
            ROLE_LABELS[candidate.member.role],
            !candidate.shiftAdvice &&
              getCandidateStatus(candidate, names, now).label,
          ),
        )
      : [translate('booking.noConflicts')]),
    ...fix.advice.map(advice => describeAdvice(advice, draft, names)),
  );
  if (draft.plannedStart !== original.plannedStart) {
    return {
      icon: 'clock-outline',
      title: translate('booking.fix.time', {
        time: names.formatTime(draft.plannedStart),
      }),
      subtitle,
    };
  }
  const resources = [
    ...(draft.roomId === original.roomId ? [] : [draft.roomName]),
    ...replacements.map(({member}) => member.displayName),
  ];
  return {
    icon: replacements.length > 0 ? 'account-switch-outline' : 'door',
    title: translate('booking.fix.resources', {names: formatList(resources)}),
    subtitle,
  };
}

export default function FixList({
  draft,
  conflicts,
  day,
  onFix,
}: Props): ReactElement | null {
  const {colors} = useAppTheme();
  const names = usePlanNames(day.cases);
  const fixes = useMemo(
    () => findFixes(draft, conflicts, day),
    [draft, conflicts, day],
  );
  if (fixes.length === 0) {
    return null;
  }
  return (
    <Column gap="sm">
      <SectionHeading title={translate('booking.fixes')} />
      {fixes.map((fix, index) => (
        <View key={index} style={[styles.fix, {borderColor: colors.outline}]}>
          <ListRow
            {...describeFix(fix, draft, names, day.now)}
            tone="brand"
            hasChevron
            onPress={() => onFix(fix.draft)}
          />
        </View>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  fix: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderRadius: radius.md,
  },
});
