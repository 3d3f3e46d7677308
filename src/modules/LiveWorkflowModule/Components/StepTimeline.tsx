import SectionCard from '@components/SectionCard';
import type {CaseDetail} from '@core/api/schemas/cases';
import {getStepSeconds} from '@core/rules/analytics';
import formatMinutes from '@helpers/formatMinutes';
import joinDetails from '@helpers/joinDetails';
import translate from '@locales/translate';
import {ROLE_LABELS} from '@modules/AccessModule/Helpers/roleLabels';
import useFacilityTime from '@modules/AccessModule/Hooks/useFacilityTime';
import {CASE_STATUSES} from '@modules/SchedulingModule/Helpers/caseStatuses';
import {useAppTheme} from '@styles/theme';
import type {ReactElement} from 'react';
import {StyleSheet, useWindowDimensions} from 'react-native';
import Timeline from 'react-native-timeline-flatlist';

type Props = Readonly<{detail: CaseDetail}>;

export default function StepTimeline({detail}: Props): ReactElement {
  const {colors, tones, fonts} = useAppTheme();
  const {formatTime} = useFacilityTime();
  const {fontScale} = useWindowDimensions();

  const stepSeconds = getStepSeconds(detail.stepEvents);
  const entries = detail.steps.map((step, index) => {
    const event = detail.stepEvents[index];
    const seconds = stepSeconds[index];
    const progress =
      seconds === undefined
        ? event && CASE_STATUSES.in_progress.label
        : translate('workflow.doneIn', {duration: formatMinutes(seconds / 60)});
    const unfinishedColor = event ? tones.info.text : colors.outlineVariant;
    return {
      time: event ? formatTime(event.startedAt) : '',
      title: step.title,
      description: joinDetails(ROLE_LABELS[step.ownerRole], progress),
      circleColor: event?.doneAt ? colors.primary : unfinishedColor,
    };
  });
  return (
    <SectionCard title={translate('workflow.allSteps')}>
      <Timeline
        data={entries}
        isUsingFlatlist={false}
        circleSize={14}
        lineColor={colors.outlineVariant}
        style={styles.timeline}
        timeContainerStyle={{minWidth: 40 * fontScale}}
        timeStyle={{...fonts.bodySmall, color: colors.onSurfaceVariant}}
        titleStyle={{...fonts.titleSmall, color: colors.onSurface}}
        descriptionStyle={[
          styles.description,
          fonts.bodySmall,
          {color: colors.onSurfaceVariant},
        ]}
        eventDetailStyle={styles.detail}
      />
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  timeline: {flexBasis: 'auto'},
  detail: {paddingTop: 0, marginTop: -3},
  description: {marginTop: 0},
});
