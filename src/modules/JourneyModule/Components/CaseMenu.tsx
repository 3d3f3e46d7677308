import Callout from '@components/Callout';
import ConfirmSheet from '@components/ConfirmSheet';
import MenuButton from '@components/MenuButton';
import type {MenuItems} from '@components/MenuSheet';
import type {CaseDetail} from '@core/api/schemas/cases';
import {isInactive, isRunning} from '@core/rules/caseStates';
import {getLatestMilestone} from '@core/rules/journey/progress';
import translate from '@locales/translate';
import useProfile from '@modules/AccessModule/Hooks/useProfile';
import useEnqueueCaseAction from '@modules/SyncModule/Hooks/useEnqueueCaseAction';
import {useNavigation} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {MILESTONE_LABELS} from '../Helpers/milestoneLabels';
import CorrectTimeForm from './CorrectTimeForm';
import MilestoneSheet from './MilestoneSheet';

type Props = Readonly<{detail: CaseDetail}>;

export default function CaseMenu({detail}: Props): ReactElement {
  const navigation = useNavigation();
  const {isAdmin} = useProfile();
  const enqueueCaseAction = useEnqueueCaseAction();
  const [sheet, setSheet] = useState<'leave' | 'correct' | 'revert'>();
  const closeSheet = (): void => setSheet(undefined);
  const params = {caseId: detail.id};
  const milestone =
    isAdmin && !isInactive(detail) ? getLatestMilestone(detail) : undefined;
  const revertLabel = translate('journey.revert', {
    name: milestone ? MILESTONE_LABELS[milestone].name : '',
  });

  const items: MenuItems = [
    {
      label: translate('journey.history'),
      icon: 'history',
      onPress: () => navigation.navigate('CaseHistory', params),
    },
    isRunning(detail) &&
      !detail.textsPaused && {
        label: translate('journey.pauseTexts'),
        icon: 'pause',
        onPress: () =>
          enqueueCaseAction('setTextsPaused', params, {paused: true}),
      },
    isRunning(detail) &&
      !detail.closeAt && {
        label: translate('journey.leaveEarly'),
        description: translate('journey.leaveEarlyHint'),
        icon: 'exit-run',
        onPress: () => setSheet('leave'),
      },
    milestone !== undefined && {
      label: translate('journey.correct'),
      icon: 'clock-edit-outline',
      onPress: () => setSheet('correct'),
    },
    milestone !== undefined && {
      label: revertLabel,
      icon: 'undo',
      destructive: true,
      onPress: () => setSheet('revert'),
    },
  ];
  return (
    <>
      <MenuButton label={translate('journey.menu')} items={items} />
      {sheet === 'leave' && (
        <MilestoneSheet
          detail={detail}
          milestone="in_recovery"
          onClose={closeSheet}
        />
      )}
      {sheet === 'correct' && milestone && (
        <CorrectTimeForm
          detail={detail}
          latestMilestone={milestone}
          onClose={closeSheet}
        />
      )}
      {sheet === 'revert' && milestone && (
        <ConfirmSheet
          destructive
          title={revertLabel}
          message={translate('journey.revertMessage')}
          confirmLabel={translate('journey.revertConfirm')}
          onConfirm={() =>
            enqueueCaseAction('revertMilestone', params, {milestone})
          }
          onClose={closeSheet}>
          {milestone === 'in_room' && detail.stepEvents.length > 0 && (
            <Callout
              tone="warning"
              message={translate('journey.revertClearsSteps')}
            />
          )}
        </ConfirmSheet>
      )}
    </>
  );
}
