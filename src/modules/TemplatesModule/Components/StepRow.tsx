import AppIcon from '@components/AppIcon';
import Column from '@components/Column';
import ListRow from '@components/ListRow';
import MenuButton from '@components/MenuButton';
import type {MenuItems} from '@components/MenuSheet';
import formatMinutes from '@helpers/formatMinutes';
import joinDetails from '@helpers/joinDetails';
import translate from '@locales/translate';
import {ROLE_LABELS} from '@modules/AccessModule/Helpers/roleLabels';
import {MIN_TOUCH_SIZE, radius, spacing} from '@styles/layout';
import {useAppTheme} from '@styles/theme';
import type {ReactElement} from 'react';
import {StyleSheet, View, type ViewStyle} from 'react-native';
import {STEP_MESSAGE_LABELS} from '../Helpers/stepMessageLabels';
import type {StepValues} from '../Helpers/templateForm';

type Props = Readonly<{
  step: StepValues;
  index: number;
  stepCount: number;
  isDragged: boolean;
  onDragStart(): void;
  onEdit(): void;
  onMove(offset: number): void;
  onDelete(): void;
}>;

// Without this, a touch browser scrolls instead of dragging. Phones ignore it.
const HANDLE_TOUCH_STYLE = {touchAction: 'none'} as ViewStyle;

export default function StepRow({
  step,
  index,
  stepCount,
  isDragged,
  onDragStart,
  onEdit,
  onMove,
  onDelete,
}: Props): ReactElement {
  const {colors} = useAppTheme();
  const {title, ownerRole, expectedMin, milestone, patientMessageKey, media} =
    step;
  const menuItems: MenuItems = [
    index > 0 && {
      label: translate('templates.moveUp'),
      icon: 'arrow-up',
      onPress: () => onMove(-1),
    },
    index < stepCount - 1 && {
      label: translate('templates.moveDown'),
      icon: 'arrow-down',
      onPress: () => onMove(1),
    },
    {
      label: translate('templates.deleteStep'),
      icon: 'delete-outline',
      destructive: true,
      onPress: onDelete,
    },
  ];
  return (
    <View
      style={[
        styles.row,
        {backgroundColor: isDragged ? colors.primaryContainer : colors.surface},
      ]}>
      <View
        role="img"
        aria-label={translate('templates.dragHandle', {title})}
        onStartShouldSetResponder={() => true}
        onResponderGrant={() => onDragStart()}
        style={[styles.handle, HANDLE_TOUCH_STYLE]}>
        <AppIcon name="drag" />
      </View>
      <Column grow>
        <ListRow
          title={`${index + 1}. ${title}`}
          subtitle={joinDetails(
            ROLE_LABELS[ownerRole],
            expectedMin !== null && formatMinutes(expectedMin),
            milestone &&
              translate('templates.milestoneTag', {
                kind: STEP_MESSAGE_LABELS[
                  patientMessageKey ?? 'general_update'
                ],
              }),
            media.length > 0 &&
              translate('templates.attachmentCount', {count: media.length}),
          )}
          onPress={onEdit}
          action={
            <MenuButton
              label={translate('common.optionsFor', {name: title})}
              items={menuItems}
            />
          }
        />
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    marginBottom: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radius.lg,
  },
  handle: {
    width: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
