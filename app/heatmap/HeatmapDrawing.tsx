import type { ReactNode } from 'react';
import Svg, { G, Rect, Text } from 'react-native-svg';

import { usePalette } from '@/contexts/palette';
import type { Heatmap, HeatmapCell } from '@/domain/heatmap';
import type { Polarity } from '@/domain/polarity';
import { formatNumber } from '@/domain/text';
import { radius, spacing } from '@/theme/metrics';
import { typography } from '@/theme/typography';

/** By quarter of the highest count. No text colour has a contrast of 4.5 between the last two. */
const SHADE_OPACITIES = [0.12, 0.28, 0.46, 1];
/** The distance from the middle of a digit to its baseline, as a fraction of the font size. */
const BASELINE_OFFSET = 0.36;

export interface CellSize {
  width: number;
  height: number;
}

interface HeatmapDrawingProps {
  heatmap: Heatmap;
  polarity: Polarity | null;
  /** Includes the gap between cells. */
  cellSize: CellSize;
  textScale: number;
}

/** Draws the shaded cells and their counts. */
export function HeatmapDrawing({
  heatmap: { weekdays, rows, busiestCells },
  polarity,
  cellSize: { width, height },
  textScale,
}: HeatmapDrawingProps): ReactNode {
  const palette = usePalette();
  const maxCount = busiestCells[0]?.logCount ?? 1;
  const fontSize = typography.secondaryStrong.fontSize * textScale;

  function drawCell({ logCount }: HeatmapCell, x: number, y: number): ReactNode {
    const opacity = SHADE_OPACITIES[Math.ceil((logCount / maxCount) * SHADE_OPACITIES.length) - 1];
    return (
      <G key={`${x},${y}`}>
        <Rect
          x={x + spacing.xs / 2}
          y={y + spacing.xs / 2}
          width={width - spacing.xs}
          height={height - spacing.xs}
          rx={radius.badge}
          fill={logCount === 0 ? palette.background : palette[polarity ?? 'primary']}
          fillOpacity={opacity}
        />
        {logCount > 0 && (
          <Text
            x={x + width / 2}
            y={y + height / 2 + fontSize * BASELINE_OFFSET}
            textAnchor="middle"
            fontFamily={typography.secondaryStrong.fontFamily}
            fontSize={fontSize}
            fill={opacity === 1 ? palette.onPrimary : palette.text}
          >
            {formatNumber(logCount)}
          </Text>
        )}
      </G>
    );
  }

  return (
    <Svg width={width * weekdays.length} height={height * rows.length}>
      {rows.flatMap(({ cells }, rowIndex) =>
        cells.map((cell, columnIndex) => drawCell(cell, columnIndex * width, rowIndex * height)),
      )}
    </Svg>
  );
}
