import {layout, spacing} from '@styles/layout';
import type {Tone} from '@styles/theme';
import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import AppIcon, {type IconName} from './AppIcon';
import AppText from './AppText';
import Row from './Row';
import Touchable from './Touchable';

type Props = Readonly<{
  title: string;
  subtitle?: string;
  tone?: Tone;
  icon?: IconName;
  leading?: ReactNode;
  /** Part of the row's pressable area, such as a chip. */
  trailing?: ReactNode;
  /** A control of its own beside the pressable area. */
  action?: ReactNode;
  hasChevron?: boolean;
  onPress?(): void;
}>;

export default function ListRow({
  title,
  subtitle,
  tone,
  icon,
  leading,
  trailing,
  action,
  hasChevron,
  onPress,
}: Props): ReactElement {
  const content = (
    <Row gap="md" style={styles.content}>
      {icon ? <AppIcon name={icon} tone={tone} /> : leading}
      <Row gap="xs" wrap style={layout.fill}>
        <View style={styles.text}>
          <AppText variant="titleSmall" tone={tone}>
            {title}
          </AppText>
          {subtitle ? (
            <AppText variant="bodySmall" tone="muted">
              {subtitle}
            </AppText>
          ) : null}
        </View>
        {trailing}
      </Row>
      {hasChevron && <AppIcon name="chevron-right" />}
    </Row>
  );
  return (
    <Row gap="xs">
      {onPress ? (
        <Touchable onPress={() => onPress()} style={layout.fill}>
          {content}
        </Touchable>
      ) : (
        <View style={layout.fill}>{content}</View>
      )}
      {action}
    </Row>
  );
}

const styles = StyleSheet.create({
  content: {minHeight: 48, paddingVertical: spacing.xs},
  // Below this width, `trailing` moves to its own line.
  text: {flexGrow: 1, flexShrink: 1, flexBasis: 96},
});
