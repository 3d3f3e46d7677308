import EmptyState from '@components/EmptyState';
import SectionCard from '@components/SectionCard';
import SplitLayout from '@components/SplitLayout';
import type {Analytics, Figures} from '@core/api/schemas/insights';
import formatMinutes from '@helpers/formatMinutes';
import joinDetails from '@helpers/joinDetails';
import translate from '@locales/translate';
import useProfile from '@modules/AccessModule/Hooks/useProfile';
import type {ReactElement} from 'react';
import FigureChart, {type ChartBar} from './FigureChart';
import StepDurationsCard from './StepDurationsCard';

type Props = Readonly<{analytics: Analytics}>;

function describeStaffingGaps({staffingGaps, count}: Figures): string {
  return joinDetails(
    translate('insights.openRoleCases', {
      openCount: staffingGaps.openRoleCaseCount,
      count,
    }),
    translate('insights.lateSteps', {count: staffingGaps.lateStepCount}),
  );
}

function describeDuration({count, medianCaseMin}: Figures): string {
  return joinDetails(
    formatMinutes(medianCaseMin ?? 0),
    translate('cases.count', {count}),
  );
}

function describeTurnover({turnover: {count, medianMin}}: Figures): string {
  return joinDetails(
    medianMin !== null && formatMinutes(medianMin),
    translate('insights.turnoverCount', {count}),
  );
}

function describeIdleGaps({idleGaps: {count, totalMin}}: Figures): string {
  return joinDetails(
    formatMinutes(totalMin),
    translate('insights.gapCount', {count}),
  );
}

export default function AnalyticsReport({analytics}: Props): ReactElement {
  const {turnoverTargetMin} = useProfile().facility;
  const {procedures} = analytics;
  if (analytics.count === 0) {
    return (
      <EmptyState
        icon="chart-bar"
        title={translate('insights.empty')}
        message={translate('insights.emptyHint')}
      />
    );
  }

  function buildChart(
    getValue: (figures: Figures) => number | null,
    describeFigures: (figures: Figures) => string,
  ): {total: string; bars: ChartBar[]} {
    return {
      total: describeFigures(analytics),
      bars: procedures.map(figures => ({
        label: figures.procedureType,
        value: getValue(figures) ?? 0,
        text: describeFigures(figures),
      })),
    };
  }

  return (
    <SplitLayout
      primary={
        <>
          <StepDurationsCard steps={procedures.flatMap(({steps}) => steps)} />
          <SectionCard title={translate('insights.caseDuration')}>
            <FigureChart
              unit={translate('insights.caseDurationUnit')}
              {...buildChart(
                ({medianCaseMin}) => medianCaseMin,
                describeDuration,
              )}
            />
          </SectionCard>
        </>
      }
      secondary={
        <>
          <SectionCard title={translate('board.turnover')}>
            <FigureChart
              unit={translate('insights.turnoverUnit', {turnoverTargetMin})}
              {...buildChart(
                ({turnover}) => turnover.medianMin,
                describeTurnover,
              )}
            />
          </SectionCard>
          <SectionCard title={translate('insights.idleGaps')}>
            <FigureChart
              unit={translate('insights.idleGapsUnit')}
              {...buildChart(
                ({idleGaps}) => idleGaps.totalMin,
                describeIdleGaps,
              )}
            />
          </SectionCard>
          <SectionCard title={translate('insights.staffingGaps')}>
            <FigureChart
              unit={translate('insights.staffingGapsUnit')}
              {...buildChart(
                ({staffingGaps}) =>
                  staffingGaps.openRoleCaseCount + staffingGaps.lateStepCount,
                describeStaffingGaps,
              )}
            />
          </SectionCard>
        </>
      }
    />
  );
}
