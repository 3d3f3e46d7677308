import {LONG_PRESS_MS} from '@modules/SchedulingModule/Hooks/useCaseDrag';

/** On a phone, a drag that starts with a long press takes the touch from the scroll view. A browser has to be told. */
export function preventScrollAfterLongPress(): void {
  let touchStartTime = 0;
  let isLongPress: boolean | undefined;
  document.addEventListener('touchstart', ({timeStamp}) => {
    touchStartTime = timeStamp;
    isLongPress = undefined;
  });
  document.addEventListener(
    'touchmove',
    event => {
      isLongPress ??= event.timeStamp - touchStartTime >= LONG_PRESS_MS;
      if (isLongPress && event.cancelable) {
        event.preventDefault();
      }
    },
    {passive: false},
  );
}
