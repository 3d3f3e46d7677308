import {
  BRAND_COLOR,
  BRAND_MARK_RADIUS,
  BRAND_MARK_RECTS,
  BRAND_MARK_SIZE,
} from '@styles/brand';
import type {ReactElement} from 'react';
import Svg, {Rect} from 'react-native-svg';

type Props = Readonly<{size: number}>;

export default function BrandMark({size}: Props): ReactElement {
  return (
    <Svg
      aria-hidden
      width={size}
      height={size}
      viewBox={`0 0 ${BRAND_MARK_SIZE} ${BRAND_MARK_SIZE}`}>
      <Rect
        width={BRAND_MARK_SIZE}
        height={BRAND_MARK_SIZE}
        rx={BRAND_MARK_RADIUS}
        fill={BRAND_COLOR}
      />
      {BRAND_MARK_RECTS.map(rect => (
        <Rect key={`${rect.x} ${rect.y}`} {...rect} rx={2} fill="white" />
      ))}
    </Svg>
  );
}
