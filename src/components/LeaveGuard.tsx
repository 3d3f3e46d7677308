import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import DiscardSheet from './DiscardSheet';

type Props = Readonly<{hasUnsavedWork: boolean}>;

/** Asks before the screen is left by its back button, Android's back button or the iOS swipe. */
export default function LeaveGuard({
  hasUnsavedWork,
}: Props): ReactElement | undefined {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();
  usePreventRemove(hasUnsavedWork, ({data}) => setBlockedAction(data.action));
  return (
    blockedAction && (
      <DiscardSheet
        onDiscard={() => navigation.dispatch(blockedAction)}
        onClose={() => setBlockedAction(undefined)}
      />
    )
  );
}
