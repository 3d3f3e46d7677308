import AppText from '@components/AppText';
import Callout from '@components/Callout';
import Select from '@components/inputs/Select';
import SectionCard from '@components/SectionCard';
import type {StepFigures} from '@core/api/schemas/insights';
import {groupBy, sortBy} from '@core/collections';
import joinDetails from '@helpers/joinDetails';
import translate from '@locales/translate';
import {useState, type ReactElement} from 'react';
import FigureChart from './FigureChart';

type Props = Readonly<{steps: readonly StepFigures[]}>;

function roundToTenth(minutes: number): number {
  return Math.round(minutes * 10) / 10;
}

export default function StepDurationsCard({steps}: Props): ReactElement {
  const [selectedId, setSelectedId] = useState<string>();
  const countBottlenecks = (group: readonly StepFigures[]): number =>
    group.filter(({bottleneck}) => bottleneck).length;
  const groups = sortBy(
    [...groupBy(steps, ({templateId}) => templateId).values()],
    group => -countBottlenecks(group),
  );
  const shownSteps =
    groups.find(([{templateId}]) => templateId === selectedId) ?? groups[0];
  const title = translate('insights.stepDurations');
  if (!shownSteps) {
    return (
      <SectionCard title={title}>
        <AppText tone="muted">{translate('insights.noSteps')}</AppText>
      </SectionCard>
    );
  }
  const options = groups.map(group => ({
    value: group[0].templateId,
    label: joinDetails(group[0].templateName, group[0].surgeonName),
    description: translate('insights.bottleneckCount', {
      count: countBottlenecks(group),
    }),
  }));
  const bars = shownSteps.map(
    ({title: label, medianMin, expectedMin, count, bottleneck}) => ({
      label,
      value: medianMin,
      isFlagged: bottleneck,
      text: joinDetails(
        translate('common.minutes', {minutes: roundToTenth(medianMin)}),
        expectedMin !== null && translate('insights.expected', {expectedMin}),
        translate('cases.count', {count}),
      ),
    }),
  );
  return (
    <SectionCard title={title}>
      <Select
        label={translate('cases.procedure')}
        options={options}
        value={shownSteps[0].templateId}
        onChange={setSelectedId}
        hint={translate('insights.bottleneckTotal', {
          count: countBottlenecks(steps),
        })}
      />
      {shownSteps
        .filter(({bottleneck}) => bottleneck)
        .map(step => (
          <Callout
            key={step.stepId}
            tone="warning"
            title={translate('insights.bottleneck', {title: step.title})}
            message={translate('insights.bottleneckDetail', {
              medianMin: roundToTenth(step.medianMin),
              expectedMin: step.expectedMin ?? 0,
            })}
          />
        ))}
      <FigureChart unit={translate('insights.stepUnit')} bars={bars} />
    </SectionCard>
  );
}
