import AppText from '@components/AppText';
import Column from '@components/Column';
import type {CaseRecord} from '@core/api/schemas/cases';
import {
  getPlannedSpan,
  getReservedSpans,
} from '@core/rules/scheduling/reservations';
import {getBoundingSpan} from '@core/rules/spans';
import joinDetails from '@helpers/joinDetails';
import useNow from '@hooks/useNow';
import useFacilityTime from '@modules/AccessModule/Hooks/useFacilityTime';
import {radius, spacing} from '@styles/layout';
import {useAppTheme} from '@styles/theme';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {CASE_STATUSES} from '../../Helpers/caseStatuses';

type Props = Readonly<{draft: CaseRecord; otherCases: readonly CaseRecord[]}>;

const MIN_BAR_SHARE = 0.05;

/** Draws the draft under the cases that it collides with, on one time axis. */
export default function OverlapBars({draft, otherCases}: Props): ReactElement {
  const {tones} = useAppTheme();
  const {formatSpan} = useFacilityTime();
  const now = useNow();
  const bars = [
    ...otherCases.map(record => ({
      record,
      span: getBoundingSpan(getReservedSpans(record, now)),
      tone: CASE_STATUSES[record.state].tone,
    })),
    {record: draft, span: getPlannedSpan(draft), tone: 'danger' as const},
  ];
  const axis = getBoundingSpan(bars.map(({span}) => span));
  const getShare = (start: number, end: number): number =>
    (end - start) / (axis.end - axis.start);
  return (
    <Column gap="xs">
      {bars.map(({record, span, tone}) => {
        const leadingShare = getShare(axis.start, span.start);
        return (
          <View
            key={record.id}
            style={[
              styles.track,
              leadingShare > getShare(span.end, axis.end) && styles.endAligned,
            ]}>
            <View
              style={[
                styles.bar,
                {
                  left: `${leadingShare * 100}%`,
                  width: `${Math.max(MIN_BAR_SHARE, getShare(span.start, span.end)) * 100}%`,
                  backgroundColor: tones[tone].fill,
                },
              ]}
            />
            <AppText variant="labelMedium" tone={tone}>
              {joinDetails(record.roomName, formatSpan(span))}
            </AppText>
          </View>
        );
      })}
    </Column>
  );
}

const styles = StyleSheet.create({
  track: {paddingHorizontal: spacing.sm, paddingVertical: spacing.xs},
  endAligned: {alignItems: 'flex-end'},
  bar: {position: 'absolute', top: 0, bottom: 0, borderRadius: radius.sm},
});
