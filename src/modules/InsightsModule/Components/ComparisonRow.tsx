import AppText from '@components/AppText';
import Column from '@components/Column';
import FactRow from '@components/FactRow';
import type {BenchmarkMetric, Comparison} from '@core/api/schemas/insights';
import joinDetails from '@helpers/joinDetails';
import translate from '@locales/translate';
import {spacing} from '@styles/layout';
import {useAppTheme} from '@styles/theme';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

type Props = Readonly<{comparison: Comparison}>;

const METRIC_LABELS: Record<BenchmarkMetric, string> = {
  caseMin: translate('insights.caseDuration'),
  incisionToCloseMin: translate('insights.incisionToClose'),
  turnoverMin: translate('board.turnover'),
};
const AXIS_HEADROOM = 1.15;

/** The surgeon's median as a dot on the peers' middle half, on an axis from zero. */
export default function ComparisonRow({
  comparison: {metric, own, peers},
}: Props): ReactElement {
  const {colors, tones} = useAppTheme();
  const axisMax =
    Math.max(own?.medianMin ?? 0, peers?.p75 ?? 0, 1) * AXIS_HEADROOM;
  const toPercent = (minutes: number): `${number}%` =>
    `${(minutes / axisMax) * 100}%`;
  return (
    <Column gap="xs">
      <FactRow
        label={METRIC_LABELS[metric]}
        tone={own ? 'brand' : undefined}
        value={
          own
            ? joinDetails(
                translate('common.minutes', {minutes: own.medianMin}),
                translate('cases.count', {count: own.caseCount}),
              )
            : translate('insights.noOwnCases')
        }
      />
      {peers && (
        <>
          <View
            aria-hidden
            style={[styles.track, {backgroundColor: colors.background}]}>
            <View
              style={[
                styles.band,
                {
                  left: toPercent(peers.p25),
                  width: toPercent(peers.p75 - peers.p25),
                  backgroundColor: tones.info.fill,
                },
              ]}
            />
            <View
              style={[
                styles.median,
                {left: toPercent(peers.p50), backgroundColor: tones.info.text},
              ]}
            />
            {own && (
              <View
                style={[
                  styles.dot,
                  {
                    left: toPercent(own.medianMin),
                    backgroundColor: colors.primary,
                    borderColor: colors.surface,
                  },
                ]}
              />
            )}
          </View>
          <AppText variant="bodySmall" tone="info" style={styles.peerText}>
            {translate('insights.peerFigures', peers)}
          </AppText>
        </>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  track: {height: 20, borderRadius: spacing.xs, justifyContent: 'center'},
  band: {position: 'absolute', top: 0, bottom: 0},
  median: {position: 'absolute', top: -2, bottom: -2, width: 2, marginLeft: -1},
  dot: {
    position: 'absolute',
    width: 16,
    height: 16,
    marginLeft: -8,
    borderRadius: 8,
    borderWidth: 2,
  },
  peerText: {marginBottom: spacing.sm},
});
