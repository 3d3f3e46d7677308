import AppIcon from '@components/AppIcon';
import IconAction from '@components/IconAction';
import ListRow from '@components/ListRow';
import SectionCard from '@components/SectionCard';
import useBackendMutation from '@hooks/useBackendMutation';
import useBackendQuery from '@hooks/useBackendQuery';
import useSnackbar from '@hooks/useSnackbar';
import translate from '@locales/translate';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {View} from 'react-native';

/** The first-run list. It disappears once the facility has what a first booking needs, and that booking. */
export default function OnboardingCard(): ReactElement | null {
  const navigation = useNavigation();
  const {showResult} = useSnackbar();
  const {data} = useBackendQuery(
    'getOnboarding',
    {},
    {topics: ['facility', 'roster', 'templates', 'patients', 'cases']},
  );
  const dismissal = useBackendMutation('dismissOnboarding', ['facility']);
  if (!data || data.isDismissed || (data.hasCase && data.hasContact)) {
    return null;
  }
  const tasks = [
    {
      screen: 'Facility',
      isDone: data.hasRoom,
      title: translate('facility.onboarding.rooms'),
    },
    {
      screen: 'Staff',
      isDone: data.hasStaff,
      title: translate('facility.onboarding.staff'),
    },
    {
      screen: 'Templates',
      isDone: data.hasTemplate,
      title: translate('facility.onboarding.procedure'),
    },
    {
      screen: 'Patients',
      isDone: data.hasContact,
      title: translate('facility.onboarding.patient'),
    },
    {
      screen: 'TextSettings',
      isDone: data.hasScheduleTexts,
      title: translate('facility.onboarding.texts'),
    },
  ] as const;
  return (
    <SectionCard
      title={translate('facility.onboarding.title')}
      action={
        <IconAction
          icon="close"
          label={translate('facility.onboarding.dismiss')}
          onPress={() => showResult(dismissal.mutateAsync({}))}
        />
      }>
      <View>
        {tasks.map(({screen, isDone, title}) => (
          <ListRow
            key={screen}
            hasChevron
            title={title}
            subtitle={isDone ? translate('common.done') : undefined}
            leading={
              <AppIcon
                name={isDone ? 'check-circle' : 'circle-outline'}
                tone={isDone ? 'success' : undefined}
              />
            }
            onPress={() => navigation.navigate(screen)}
          />
        ))}
      </View>
    </SectionCard>
  );
}
