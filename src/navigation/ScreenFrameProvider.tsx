import {ScreenFrameContext} from '@hooks/useScreenFrame';
import CrashBoundary from '@modules/InsightsModule/Components/CrashBoundary';
import SyncBanner from '@modules/SyncModule/Components/SyncBanner';
import {useIsFocused, useNavigation} from '@react-navigation/native';
import {useMemo, type ReactElement, type ReactNode} from 'react';
import SectionHeaderActions from './SectionHeaderActions';

type Props = Readonly<{
  name: string;
  isFirstInSection: boolean;
  children: ReactNode;
}>;

export default function ScreenFrameProvider({
  name,
  isFirstInSection,
  children,
}: Props): ReactElement {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const frame = useMemo(
    () => ({
      isFocused,
      goBack: isFirstInSection ? undefined : navigation.goBack,
      banner: <SyncBanner />,
      sectionActions: <SectionHeaderActions />,
    }),
    [isFocused, isFirstInSection, navigation],
  );
  return (
    <ScreenFrameContext value={frame}>
      <CrashBoundary screen={name}>{children}</CrashBoundary>
    </ScreenFrameContext>
  );
}
