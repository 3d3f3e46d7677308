import {layout, spacing} from '@styles/layout';
import type {ReactElement} from 'react';
import {View, type ViewProps} from 'react-native';

type Props = Readonly<ViewProps & {gap?: keyof typeof spacing; grow?: boolean}>;

export default function Column({
  gap,
  grow,
  style,
  ...viewProps
}: Props): ReactElement {
  return (
    <View
      {...viewProps}
      style={[gap && {gap: spacing[gap]}, grow && layout.fill, style]}
    />
  );
}
