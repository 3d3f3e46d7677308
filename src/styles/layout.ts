import {StyleSheet} from 'react-native';

export const spacing = {xs: 4, sm: 8, md: 12, lg: 16, xl: 24} as const;
export const radius = {sm: 8, md: 12, lg: 16, xl: 28} as const;

export const MIN_TOUCH_SIZE = 44;
export const SIDE_SHEET_WIDTH = 400;
/** Bottom padding that lets a list's last row scroll clear of the floating button. */
export const FLOATING_BUTTON_CLEARANCE = 88;
const MAX_CONTENT_WIDTH = 880;

export const layout = StyleSheet.create({
  fill: {flex: 1},
  shrink: {flexShrink: 1},
  centeredText: {textAlign: 'center'},
  /** The content container of a scrolling screen. */
  page: {
    flexGrow: 1,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.xl,
  },
});
