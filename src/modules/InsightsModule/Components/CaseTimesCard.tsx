import FactRow from '@components/FactRow';
import SectionCard from '@components/SectionCard';
import type {CaseDetail} from '@core/api/schemas/cases';
import {getStepSeconds, isBottleneck} from '@core/rules/analytics';
import {MINUTE_MS} from '@core/rules/spans';
import formatMinutes from '@helpers/formatMinutes';
import joinDetails from '@helpers/joinDetails';
import translate from '@locales/translate';
import type {ReactElement} from 'react';
import {Divider} from 'react-native-paper';

type Props = Readonly<{detail: CaseDetail}>;

export default function CaseTimesCard({detail}: Props): ReactElement {
  const {inRoomAt, incisionAt, closeAt, outRoomAt} = detail;
  const phases = [
    {label: translate('insights.inTheRoom'), from: inRoomAt, to: outRoomAt},
    {label: translate('insights.toIncision'), from: inRoomAt, to: incisionAt},
    {
      label: translate('insights.incisionToClose'),
      from: incisionAt,
      to: closeAt,
    },
    {label: translate('insights.toWheelsOut'), from: closeAt, to: outRoomAt},
  ];
  const stepSeconds = getStepSeconds(detail.stepEvents);
  return (
    <SectionCard title={translate('insights.times')}>
      {phases.map(({label, from, to}) =>
        from && to && from <= to ? (
          <FactRow
            key={label}
            label={label}
            value={formatMinutes(
              (Date.parse(to) - Date.parse(from)) / MINUTE_MS,
            )}
          />
        ) : null,
      )}
      {stepSeconds.length > 0 && <Divider />}
      {detail.steps
        .slice(0, stepSeconds.length)
        .map(({id, title, expectedMin}, index) => {
          const minutes = (stepSeconds[index] ?? 0) / 60;
          return (
            <FactRow
              key={id}
              label={title}
              tone={isBottleneck(minutes, expectedMin) ? 'warning' : undefined}
              value={joinDetails(
                formatMinutes(minutes),
                expectedMin !== null &&
                  translate('insights.expected', {expectedMin}),
              )}
            />
          );
        })}
    </SectionCard>
  );
}
