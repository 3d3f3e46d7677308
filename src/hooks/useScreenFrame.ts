import {createContext, useContext, type ReactNode} from 'react';

/** What the navigator tells a screen, so that shared components need to know no route or feature. */
type ScreenFrame = {
  isFocused: boolean;
  /** Undefined on a section's first screen. */
  goBack?: () => void;
  banner?: ReactNode;
  sectionActions?: ReactNode;
};

export const ScreenFrameContext = createContext<ScreenFrame>({isFocused: true});

export default function useScreenFrame(): ScreenFrame {
  return useContext(ScreenFrameContext);
}
