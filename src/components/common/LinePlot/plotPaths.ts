import type { PlotPoint } from 'src/types/presentation';

/** Keeps the stroke inside the drawing at the extremes. */
const INSET = 2;

interface PlotArea {
  width: number;
  height: number;
  min: number;
  max: number;
}

/** SVG paths for the line and the area under it. A null value leaves a gap in both. */
export function buildPlotPaths(points: PlotPoint[], { width, height, min, max }: PlotArea) {
  const runs: { x: string; y: string }[][] = [[]];
  for (const { x, value } of points) {
    if (value === null) {
      runs.push([]);
    } else {
      const fraction = Math.min(1, Math.max(0, (value - min) / (max - min || 1)));
      runs.at(-1)?.push({
        x: (INSET + x * (width - 2 * INSET)).toFixed(1),
        y: (height - INSET - fraction * (height - 2 * INSET)).toFixed(1),
      });
    }
  }

  let line = '';
  let area = '';
  for (const run of runs.filter(each => each.length > 0)) {
    const coordinates = run.map(({ x, y }) => `${x} ${y}`).join('L');
    // With round caps, the closing `h0` draws a run of one point as a dot.
    line += `M${coordinates}h0`;
    area += `M${coordinates}V${height}H${run[0]?.x}Z`;
  }
  return { line, area };
}
