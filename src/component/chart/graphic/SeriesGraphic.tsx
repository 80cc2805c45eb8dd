import type { ReactNode } from 'react';

import { createMarkerPath } from '../../../utils/insights/markerPaths';
import type { SeriesPaths } from '../../../utils/insights/seriesPaths';
import type { SeriesStyle } from '../../../utils/insights/types';
import type { ChartRenderer } from './ChartRenderer';

const VARIANT_APPEARANCES = {
  solid: { areaOpacity: 0.13, lineOpacity: 1, dashPattern: undefined },
  faint: { areaOpacity: 0.04, lineOpacity: 0.4, dashPattern: undefined },
  dashed: { areaOpacity: 0, lineOpacity: 1, dashPattern: '5,4' },
};

export const SWATCH_SIZE = 14;

interface SeriesGraphicProps {
  renderer: ChartRenderer;
  style: SeriesStyle;
  paths: SeriesPaths;
  seriesId?: string;
}

export function SeriesGraphic({ renderer, style, paths, seriesId }: SeriesGraphicProps): ReactNode {
  const { Path, palette, seriesColors, hollowMarkers } = renderer;
  const { areaOpacity, lineOpacity, dashPattern } =
    VARIANT_APPEARANCES[style.kind === 'step' ? style.variant : 'solid'];
  // A dashed line has the text colour, so that it stays visible where it lies on a solid one.
  const color = dashPattern ? palette.colors.text : seriesColors[style.color];
  const isHollow = style.kind === 'line' && hollowMarkers.includes(style.marker);
  const markerPaint = isHollow ? { fill: palette.colors.surface, stroke: color, strokeWidth: 1.3 } : { fill: color };
  return (
    <>
      {paths.area && areaOpacity > 0 ? <Path d={paths.area} fill={color} fillOpacity={areaOpacity} /> : null}
      {paths.line ? (
        <Path
          testID={seriesId && `${seriesId}-line`}
          d={paths.line}
          fill="none"
          stroke={color}
          strokeWidth={dashPattern ? 1.4 : paths.lineWidth}
          strokeOpacity={lineOpacity}
          strokeDasharray={dashPattern}
          strokeLinejoin="round"
        />
      ) : null}
      {paths.markers ? <Path testID={seriesId && `${seriesId}-markers`} d={paths.markers} {...markerPaint} /> : null}
    </>
  );
}

/** A legend's sample of a series, in a square of SWATCH_SIZE. */
export function SeriesSwatch({ renderer, style }: Pick<SeriesGraphicProps, 'renderer' | 'style'>): ReactNode {
  const center = SWATCH_SIZE / 2;
  const paths =
    style.kind === 'line'
      ? { line: '', lineWidth: 0, markers: createMarkerPath(style.marker, 4.2, [[center, center]]) }
      : { line: `M0,${center}H${SWATCH_SIZE}`, lineWidth: 2.5 };
  return <SeriesGraphic renderer={renderer} style={style} paths={paths} />;
}
