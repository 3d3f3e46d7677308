import AppIcon from '@components/AppIcon';
import ListRow from '@components/ListRow';
import PickerSheet from '@components/PickerSheet';
import StatusChip from '@components/StatusChip';
import Touchable from '@components/Touchable';
import {sortBy} from '@core/collections';
import {toConflictFacts} from '@core/rules/scheduling/conflicts';
import type {CaseIssues} from '@core/rules/scheduling/dayIssues';
import type {DaySchedule} from '@core/rules/scheduling/DaySchedule';
import joinDetails from '@helpers/joinDetails';
import useDisclosure from '@hooks/useDisclosure';
import translate from '@locales/translate';
import {useNavigation} from '@react-navigation/native';
import {MIN_TOUCH_SIZE} from '@styles/layout';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {describeAdvice} from '../../Helpers/describeAdvice';
import describeConflict from '../../Helpers/describeConflict';
import usePlanNames, {type PlanNames} from '../../Hooks/usePlanNames';

type Props = Readonly<{day: DaySchedule; issues: readonly CaseIssues[]}>;

function describeIssues(
  {summary, conflicts, advice, deactivatedMemberIds}: CaseIssues,
  names: PlanNames,
): string {
  return [
    ...conflicts.map(overlap =>
      joinDetails(
        describeConflict(toConflictFacts(overlap), names).title,
        overlap.isConfirmed && translate('board.confirmedTag'),
      ),
    ),
    ...deactivatedMemberIds.map(memberId =>
      translate('board.deactivatedMember', {
        name: names.getMemberName(memberId),
      }),
    ),
    ...advice.map(item => describeAdvice(item, summary, names)),
  ].join('\n');
}

export default function AttentionButton({
  day,
  issues,
}: Props): ReactElement | null {
  const navigation = useNavigation();
  const names = usePlanNames(day.cases);
  const sheet = useDisclosure();
  if (issues.length === 0) {
    return null;
  }
  const label = translate('board.attentionCount', {count: issues.length});
  return (
    <>
      <Touchable aria-label={label} onPress={sheet.open} style={styles.button}>
        <StatusChip tone="warning" icon="alert-circle-outline" label={label} />
      </Touchable>
      {sheet.isOpen && (
        <PickerSheet
          title={translate('board.needsAttention')}
          items={sortBy(issues, ({conflicts}) =>
            conflicts.every(({isConfirmed}) => isConfirmed),
          )}
          onClose={sheet.close}
          renderItem={caseIssues => {
            const {summary, conflicts} = caseIssues;
            return (
              <ListRow
                hasChevron
                leading={
                  conflicts.length > 0 ? (
                    <AppIcon name="alert" tone="danger" />
                  ) : (
                    <AppIcon name="alert-circle-outline" tone="warning" />
                  )
                }
                title={joinDetails(
                  names.formatTime(summary.expectedStart),
                  summary.roomName,
                  summary.procedureName,
                )}
                subtitle={describeIssues(caseIssues, names)}
                onPress={() => {
                  sheet.close();
                  navigation.navigate('CaseDetail', {caseId: summary.id});
                }}
              />
            );
          }}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: {minHeight: MIN_TOUCH_SIZE, justifyContent: 'center'},
});
