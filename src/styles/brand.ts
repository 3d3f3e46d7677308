export const BRAND_COLOR = '#006A67';
export const BRAND_MARK_SIZE = 48;
export const BRAND_MARK_RADIUS = 13;

/** Three room columns, each cut into two cases. The app icons are generated from these rectangles. */
export const BRAND_MARK_RECTS = [
  {x: 10, y: 11, width: 8, height: 10},
  {x: 10, y: 23, width: 8, height: 14},
  {x: 20, y: 11, width: 8, height: 17},
  {x: 20, y: 30, width: 8, height: 7},
  {x: 30, y: 11, width: 8, height: 6},
  {x: 30, y: 19, width: 8, height: 18},
] as const;
