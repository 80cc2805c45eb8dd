import type { ReactNode } from 'react';

import { countDays } from '../../../utils/date/dateRange';
import { toDayNumber } from '../../../utils/date/localDate';
import { estimateTextWidth, type TimeScale } from '../../../utils/insights/chartLayout';
import { roundCoordinate } from '../../../utils/insights/markerPaths';
import type { TimelineCell } from '../../../utils/insights/organTimeline';
import { getSeverityColors, type Palette, type SeverityColors } from '../../../utils/tokens/colors';
import type { ChartRenderer } from './ChartRenderer';
import { SWATCH_SIZE } from './SeriesGraphic';

const MIN_NUMBER_FONT_SIZE = 7;
const MIN_NUMBERED_CELL_WIDTH = 7;

/** `severity` is a sample of the band. Null stands for unlogged time. */
export const TIMELINE_LEGEND = [
  { label: 'Not logged', severity: null },
  { label: '0', severity: 0 },
  { label: '1–3', severity: 1 },
  { label: '4–6', severity: 4 },
  { label: '7–10', severity: 7 },
];

interface CellBox {
  x: number;
  width: number;
  severity: number;
}

interface StripProps {
  renderer: ChartRenderer;
  top: number;
  height: number;
}

function getCellColors(palette: Palette, severity: number): SeverityColors {
  const { surface, textSecondary } = palette.colors;
  return severity === 0 ? { fill: surface, text: textSecondary } : getSeverityColors(palette, severity);
}

/** Unlogged time is a dotted line and a logged period is an outlined box, so the two differ without colour. */
function Strip({
  renderer: { Path, palette },
  top,
  height,
  left,
  right,
  boxes,
}: StripProps & { left: number; right: number; boxes: CellBox[] }): ReactNode {
  const pathsByFill = new Map<string, string>();
  for (const { x, width, severity } of boxes) {
    const { fill } = getCellColors(palette, severity);
    const rectangle = `M${roundCoordinate(x)},${top}v${height}h${roundCoordinate(width)}v${-height}z`;
    pathsByFill.set(fill, (pathsByFill.get(fill) ?? '') + rectangle);
  }
  const { outline } = palette.colors;
  return (
    <>
      <Path d={`M${left},${top + height / 2}H${right}`} fill="none" stroke={outline} strokeDasharray="1,3" />
      {[...pathsByFill].map(([fill, path]) => (
        <Path key={fill} d={path} fill={fill} stroke={outline} strokeWidth={0.5} />
      ))}
    </>
  );
}

export function TimelineSwatch({
  renderer,
  severity,
}: {
  renderer: ChartRenderer;
  severity: number | null;
}): ReactNode {
  const size = SWATCH_SIZE - 2;
  const boxes = severity === null ? [] : [{ x: 1, width: size, severity }];
  return <Strip renderer={renderer} top={1} height={size} left={1} right={1 + size} boxes={boxes} />;
}

/** One organ's cells. Each shows its severity as a number if that fits. */
export function TimelineRowGraphic({
  cells,
  time,
  fontSize,
  ...stripProps
}: StripProps & { cells: TimelineCell[]; time: TimeScale; fontSize: number }): ReactNode {
  const { renderer, top, height } = stripProps;
  const { Text, palette, fontFamily } = renderer;
  const boxes = cells.map(({ period, severity }) => ({
    x: time.getX(toDayNumber(period.startDate) - 0.5),
    width: countDays(period) * time.dayWidth,
    severity,
  }));
  return (
    <>
      <Strip
        {...stripProps}
        left={time.getX(time.firstDay - 0.5)}
        right={time.getX(time.lastDay + 0.5)}
        boxes={boxes}
      />
      {boxes.map(({ x, width, severity }) => {
        const text = String(severity);
        const fittedSize = Math.min(fontSize, (width - 1) / estimateTextWidth(text.length, 1));
        if (width < MIN_NUMBERED_CELL_WIDTH || fittedSize < MIN_NUMBER_FONT_SIZE) return null;
        return (
          <Text
            key={x}
            x={x + width / 2}
            y={top + height / 2 + fittedSize * 0.35}
            textAnchor="middle"
            fill={getCellColors(palette, severity).text}
            fontFamily={fontFamily}
            fontSize={fittedSize}
          >
            {text}
          </Text>
        );
      })}
    </>
  );
}
