import {radius, spacing} from '@styles/layout';
import {useAppTheme, type Tone} from '@styles/theme';
import type {ReactElement, ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import AppIcon, {type IconName} from './AppIcon';
import AppText from './AppText';
import Column from './Column';
import Row from './Row';

type Props = Readonly<{
  tone: Tone;
  icon?: IconName;
  title?: string;
  message?: string;
  children?: ReactNode;
}>;

const DEFAULT_ICONS: Partial<Record<Tone, IconName>> = {
  danger: 'alert',
  warning: 'alert-circle-outline',
  success: 'check',
};

export default function Callout({
  tone,
  icon,
  title,
  message,
  children,
}: Props): ReactElement {
  const {tones} = useAppTheme();
  return (
    <Column
      gap="sm"
      role={tone === 'danger' ? 'alert' : undefined}
      style={[styles.callout, {backgroundColor: tones[tone].fill}]}>
      <Row align="flex-start">
        <AppIcon
          name={icon ?? DEFAULT_ICONS[tone] ?? 'information-outline'}
          size={20}
          tone={tone}
        />
        <Column grow>
          {title ? (
            <AppText variant="titleSmall" tone={tone}>
              {title}
            </AppText>
          ) : null}
          {message ? <AppText tone={tone}>{message}</AppText> : null}
        </Column>
      </Row>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  callout: {padding: spacing.md, borderRadius: radius.md},
});
