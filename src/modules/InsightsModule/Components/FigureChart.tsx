import AppText from '@components/AppText';
import ExpandToggle from '@components/ExpandToggle';
import Row from '@components/Row';
import useLayoutSize from '@hooks/useLayoutSize';
import translate from '@locales/translate';
import {FONT_FAMILIES, useAppTheme} from '@styles/theme';
import {useState, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {BarChart} from 'react-native-chart-kit/v2';

export type ChartBar = {
  label: string;
  value: number;
  text: string;
  isFlagged?: boolean;
};

type Props = Readonly<{
  unit: string;
  total?: string;
  bars: readonly ChartBar[];
}>;

const CHART_HEIGHT = 170;
const COLLAPSED_BAR_COUNT = 10;

/** Bars are numbered, because names do not fit under them on a phone. The list below names each and gives its figures. */
export default function FigureChart({unit, total, bars}: Props): ReactElement {
  const {colors} = useAppTheme();
  const [size, onLayout] = useLayoutSize();
  const [isExpanded, setIsExpanded] = useState(false);
  const shownBars = isExpanded ? bars : bars.slice(0, COLLAPSED_BAR_COUNT);
  const theme = {
    background: colors.surface,
    plotBackground: colors.surface,
    grid: colors.outlineVariant,
    axis: colors.outline,
    text: colors.onSurface,
    mutedText: colors.onSurfaceVariant,
    series: [colors.primary],
    typography: {fontFamily: FONT_FAMILIES.regular},
  };
  return (
    <>
      {total ? (
        <AppText variant="titleSmall" tone="brand">
          {translate('insights.overall', {total})}
        </AppText>
      ) : null}
      <AppText variant="bodySmall" tone="muted">
        {unit}
      </AppText>
      {shownBars.some(({value}) => value > 0) && (
        <View aria-hidden onLayout={onLayout} style={styles.chart}>
          {size && (
            <BarChart
              data={shownBars.map(({value}, index) => ({
                position: String(index + 1),
                value,
              }))}
              xKey="position"
              yKey="value"
              yDomain={{min: 0, nice: true}}
              barRadius={4}
              width={size.width}
              height={CHART_HEIGHT}
              theme={theme}
            />
          )}
        </View>
      )}
      {shownBars.map(({label, text, isFlagged}, index) => (
        <Row key={index} accessible align="flex-start">
          <AppText
            style={styles.label}
            variant="labelMedium"
            tone={
              isFlagged ? 'warning' : undefined
            }>{`${index + 1}. ${label}`}</AppText>
          <AppText
            style={styles.figure}
            variant="bodySmall"
            tone={isFlagged ? 'warning' : 'muted'}>
            {text}
          </AppText>
        </Row>
      ))}
      {bars.length > COLLAPSED_BAR_COUNT && (
        <ExpandToggle
          label={translate('insights.showAll', {count: bars.length})}
          isExpanded={isExpanded}
          onChange={setIsExpanded}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  chart: {height: CHART_HEIGHT, overflow: 'hidden'},
  label: {flex: 1},
  figure: {maxWidth: '62%', textAlign: 'right'},
});
