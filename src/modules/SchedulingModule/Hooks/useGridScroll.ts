import type Animated from 'react-native-reanimated';
import {
  useAnimatedRef,
  useScrollOffset,
  type AnimatedRef,
  type SharedValue,
} from 'react-native-reanimated';
import type {Point} from '../Helpers/gridGeometry';

const EDGE_ZONE = 40;
const EDGE_STEP = 7;

export type GridScroll = {
  horizontalRef: AnimatedRef<Animated.ScrollView>;
  verticalRef: AnimatedRef<Animated.ScrollView>;
  offsetX: SharedValue<number>;
  getOffset(): Point;
  /** Scrolls one step if `viewportPoint` is near an edge of the viewport. */
  scrollAtEdge(viewportPoint: Point): void;
};

function getEdgeStep(position: number, size: number): number {
  if (position < EDGE_ZONE) {
    return -EDGE_STEP;
  }
  return position > size - EDGE_ZONE ? EDGE_STEP : 0;
}

export default function useGridScroll(viewport: {
  width: number;
  height: number;
}): GridScroll {
  const horizontalRef = useAnimatedRef<Animated.ScrollView>();
  const verticalRef = useAnimatedRef<Animated.ScrollView>();
  const offsetX = useScrollOffset(horizontalRef);
  const offsetY = useScrollOffset(verticalRef);
  const getOffset = (): Point => ({x: offsetX.get(), y: offsetY.get()});

  function scrollAtEdge({x, y}: Point): void {
    const stepX = getEdgeStep(x, viewport.width);
    const stepY = getEdgeStep(y, viewport.height);
    if (stepX) {
      horizontalRef.current?.scrollTo({
        x: offsetX.get() + stepX,
        animated: false,
      });
    }
    if (stepY) {
      verticalRef.current?.scrollTo({
        y: offsetY.get() + stepY,
        animated: false,
      });
    }
  }

  return {horizontalRef, verticalRef, offsetX, getOffset, scrollAtEdge};
}
