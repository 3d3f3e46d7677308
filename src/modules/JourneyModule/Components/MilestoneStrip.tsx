import AppIcon from '@components/AppIcon';
import AppText from '@components/AppText';
import Column from '@components/Column';
import {MILESTONES, type CaseDetail} from '@core/api/schemas/cases';
import {
  getLatestMilestone,
  getMilestoneTime,
} from '@core/rules/journey/progress';
import translate from '@locales/translate';
import useFacilityTime from '@modules/AccessModule/Hooks/useFacilityTime';
import {useAppTheme} from '@styles/theme';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import StepIndicator from 'react-native-step-indicator';
import {MILESTONE_LABELS} from '../Helpers/milestoneLabels';

type Props = Readonly<{detail: CaseDetail}>;

const MARKER_SIZE = 26;
const STRIP_SIZES = {
  stepIndicatorSize: MARKER_SIZE,
  currentStepIndicatorSize: MARKER_SIZE,
  currentStepStrokeWidth: 0,
  separatorStrokeWidth: 2,
};

export default function MilestoneStrip({detail}: Props): ReactElement {
  const {colors} = useAppTheme();
  const {formatTime} = useFacilityTime();
  const milestones = MILESTONES.map(milestone => {
    const reachedAt = getMilestoneTime(detail, milestone);
    const isElsewhere =
      milestone === 'in_recovery' && detail.destination === 'elsewhere';
    return {
      name: isElsewhere
        ? translate('journey.elsewhere')
        : MILESTONE_LABELS[milestone].name,
      time: reachedAt ? formatTime(reachedAt) : '',
    };
  });
  const latestMilestone = getLatestMilestone(detail);
  return (
    <Column gap="xs">
      <View aria-hidden>
        <StepIndicator
          stepCount={MILESTONES.length}
          currentPosition={
            latestMilestone ? MILESTONES.indexOf(latestMilestone) : 0
          }
          renderStepIndicator={({position}) =>
            milestones[position]?.time ? (
              <AppIcon
                name="check-circle"
                size={MARKER_SIZE}
                color={colors.primary}
              />
            ) : (
              <AppIcon
                name="circle-outline"
                size={MARKER_SIZE}
                color={colors.outline}
              />
            )
          }
          customStyles={{
            ...STRIP_SIZES,
            separatorFinishedColor: colors.primary,
            separatorUnFinishedColor: colors.outlineVariant,
            stepIndicatorFinishedColor: colors.surface,
            stepIndicatorCurrentColor: colors.surface,
            stepIndicatorUnFinishedColor: colors.surface,
          }}
        />
      </View>
      <View style={styles.labels}>
        {milestones.map(({name, time}) => (
          <View key={name} accessible style={styles.label}>
            <AppText
              variant="labelMedium"
              numberOfLines={1}
              adjustsFontSizeToFit>
              {name}
            </AppText>
            <AppText
              variant="bodySmall"
              tone="muted"
              maxFontSizeMultiplier={1.4}>
              {time}
            </AppText>
          </View>
        ))}
      </View>
    </Column>
  );
}

const styles = StyleSheet.create({
  labels: {flexDirection: 'row'},
  label: {flex: 1, alignItems: 'center'},
});
