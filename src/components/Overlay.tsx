import useStableCallback from '@hooks/useStableCallback';
import {NavigationContext} from '@react-navigation/native';
import {radius, SIDE_SHEET_WIDTH, spacing} from '@styles/layout';
import {useAppTheme} from '@styles/theme';
import {useContext, useEffect, type ReactElement, type ReactNode} from 'react';
import {
  BackHandler,
  KeyboardAvoidingView,
  Platform,
  Pressable,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';
import {Portal} from 'react-native-paper';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

type Placement = 'bottom' | 'center' | 'side' | 'fullScreen';
type Props = Readonly<{
  label: string;
  placement: Placement;
  onClose(): void;
  children: ReactNode;
}>;

/**
 * A modal surface, visible while mounted. It uses a portal rather than React Native's `Modal`,
 * because iOS cannot present one modal while another is being dismissed.
 */
export default function Overlay({
  label,
  placement,
  onClose,
  children,
}: Props): ReactElement {
  const {colors} = useAppTheme();
  const insets = useSafeAreaInsets();
  const navigation = useContext(NavigationContext);
  const closeOverlay = useStableCallback(onClose);

  useEffect(() => {
    if (Platform.OS !== 'android') {
      return undefined;
    }
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        closeOverlay();
        return true;
      },
    );
    return () => subscription.remove();
  }, [closeOverlay]);

  const insetStyles: Record<Placement, ViewStyle> = {
    bottom: {marginTop: insets.top + spacing.xl, paddingBottom: insets.bottom},
    center: {marginVertical: insets.top + spacing.xl},
    side: {
      marginTop: insets.top + spacing.lg,
      marginBottom: insets.bottom + spacing.lg,
      marginRight: insets.right + spacing.lg,
    },
    fullScreen: {paddingTop: insets.top, paddingBottom: insets.bottom},
  };
  return (
    <Portal>
      <NavigationContext value={navigation}>
        <View
          accessibilityViewIsModal
          onAccessibilityEscape={onClose}
          style={StyleSheet.absoluteFill}>
          <Pressable
            aria-hidden
            tabIndex={-1}
            onPress={() => onClose()}
            style={[
              StyleSheet.absoluteFill,
              {backgroundColor: colors.backdrop},
            ]}
          />
          <KeyboardAvoidingView
            behavior="padding"
            style={[
              styles.container,
              placement === 'center' && styles.centered,
            ]}>
            <View
              role="dialog"
              aria-modal
              aria-label={label}
              style={[
                styles[placement],
                insetStyles[placement],
                {backgroundColor: colors.surface},
              ]}>
              {children}
            </View>
          </KeyboardAvoidingView>
        </View>
      </NavigationContext>
    </Portal>
  );
}

const styles = StyleSheet.create({
  container: {flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none'},
  centered: {justifyContent: 'center'},
  bottom: {
    flexShrink: 1,
    borderTopLeftRadius: radius.xl,
    borderTopRightRadius: radius.xl,
  },
  center: {
    flexShrink: 1,
    width: 480,
    alignSelf: 'center',
    borderRadius: radius.xl,
  },
  side: {
    flex: 1,
    width: SIDE_SHEET_WIDTH,
    alignSelf: 'flex-end',
    borderRadius: radius.lg,
  },
  fullScreen: {flex: 1},
});
