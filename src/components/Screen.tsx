import useIsWide from '@hooks/useIsWide';
import useScreenFrame from '@hooks/useScreenFrame';
import {layout, radius, spacing} from '@styles/layout';
import {useAppTheme} from '@styles/theme';
import type {ReactElement, ReactNode} from 'react';
import {KeyboardAvoidingView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import ActionButton from './ActionButton';
import AppIcon from './AppIcon';
import ScreenHeader, {type ScreenHeaderProps} from './ScreenHeader';
import Touchable from './Touchable';

type Props = ScreenHeaderProps &
  Readonly<{
    /** A floating button on a phone, and a header button on a wide screen. */
    addAction?: {label: string; onPress(): void};
    children: ReactNode;
  }>;

/** The frame of every signed-in screen. Its content brings its own scrolling. */
export default function Screen({
  addAction,
  actions,
  children,
  ...headerProps
}: Props): ReactElement {
  const {banner, goBack} = useScreenFrame();
  const insets = useSafeAreaInsets();
  const isWide = useIsWide();
  const {colors} = useAppTheme();
  // On a section's first screen, the phone's bottom bar covers the inset.
  const paddingBottom = goBack || isWide ? insets.bottom : 0;
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[layout.fill, {backgroundColor: colors.background}]}>
      <View
        style={[
          layout.fill,
          {paddingTop: insets.top, paddingRight: insets.right, paddingBottom},
          !isWide && {paddingLeft: insets.left},
        ]}>
        <ScreenHeader
          {...headerProps}
          actions={
            <>
              {actions}
              {addAction && isWide && (
                <ActionButton icon="plus" {...addAction} />
              )}
            </>
          }
        />
        {banner}
        {children}
        {addAction && !isWide && (
          <Touchable
            aria-label={addAction.label}
            onPress={() => addAction.onPress()}
            style={[
              styles.floatingButton,
              {marginBottom: paddingBottom, backgroundColor: colors.primary},
            ]}>
            <AppIcon name="plus" size={26} color={colors.onPrimary} />
          </Touchable>
        )}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  floatingButton: {
    position: 'absolute',
    right: spacing.lg,
    bottom: spacing.lg,
    padding: 15,
    borderRadius: radius.lg,
    boxShadow: '0 2px 8px rgba(0, 0, 0, 0.25)',
  },
});
