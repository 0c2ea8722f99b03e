import { createContext, use } from 'react';

const BREAKPOINTS = { threeTileColumns: 600, tablet: 768, wide: 1100 };
const LARGE_FONT_SCALE = 1.3;

export interface Layout {
  /** Side rail, and list beside detail. */
  isTablet: boolean;
  /** A summary column beside the main content. */
  isWide: boolean;
  hasLargeText: boolean;
  tileColumnCount: number;
}

export function computeLayout(width: number, fontScale: number): Layout {
  const hasLargeText = fontScale > LARGE_FONT_SCALE;
  const columnCount = width >= BREAKPOINTS.threeTileColumns ? 3 : 2;
  return {
    isTablet: width >= BREAKPOINTS.tablet,
    isWide: width >= BREAKPOINTS.wide,
    hasLargeText,
    tileColumnCount: hasLargeText ? 1 : columnCount,
  };
}

export const LayoutContext = createContext(computeLayout(0, 1));

export function useLayout(): Layout {
  return use(LayoutContext);
}
