import {useState} from 'react';
import type {LayoutChangeEvent} from 'react-native';

type Size = {width: number; height: number};

/** Returns a view's size and the `onLayout` handler that measures it. A hidden view keeps its last size. */
export default function useLayoutSize(): [
  Size | undefined,
  (event: LayoutChangeEvent) => void,
] {
  const [size, setSize] = useState<Size>();
  function measureView({nativeEvent}: LayoutChangeEvent): void {
    const {width, height} = nativeEvent.layout;
    if (width > 0) {
      setSize({width, height});
    }
  }
  return [size, measureView];
}
