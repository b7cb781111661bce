import { memo } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';

import { getViewportPoint } from '../../core/merchants/camera.js';
import { buildOutlinePath } from '../../core/merchants/world-outline.js';
import { useMapColors } from './map-colors.js';

const RING_MULTIPLES = [1, 2, 3, 4];

/**
 * The local map's backdrop: country outlines from `rings`, or without them a grid and rings around
 * `position`, both `scaleLengthPoints` apart.
 */
export const LocalMapDrawing = memo(function LocalMapDrawing(props) {
  const { viewport, rings, position, scaleLengthPoints } = props;
  const mapColors = useMapColors();
  const width = (viewport.right - viewport.left) * viewport.worldSizePoints;
  const height = (viewport.bottom - viewport.top) * viewport.worldSizePoints;
  if (rings) {
    return (
      <Svg width={width} height={height} aria-hidden>
        <Path
          d={buildOutlinePath(rings, viewport)}
          fill={mapColors.land}
          stroke={mapColors.line}
          strokeWidth={0.75}
          strokeLinejoin="round"
        />
      </Svg>
    );
  }
  const center = position && getViewportPoint(viewport, position);
  return (
    <Svg width={width} height={height} aria-hidden>
      <Path d={buildGridPath(viewport, { width, height })} stroke={mapColors.grid} />
      {center &&
        RING_MULTIPLES.map((multiple) => (
          <Circle
            key={multiple}
            cx={center.x}
            cy={center.y}
            r={multiple * scaleLengthPoints}
            fill={mapColors.position}
            fillOpacity={0.025}
            stroke={mapColors.position}
            strokeOpacity={0.3 - multiple * 0.05}
          />
        ))}
    </Svg>
  );
});

// The grid is fixed to the world, so that it moves with the pins.
function buildGridPath({ left, top, worldSizePoints }, { width, height }) {
  const spacing = worldSizePoints / 2 ** Math.round(Math.log2(worldSizePoints / 36));
  const lines = [];
  for (let x = -((left * worldSizePoints) % spacing); x < width; x += spacing) {
    lines.push(`M${x.toFixed(1)} 0V${height.toFixed(1)}`);
  }
  for (let y = -((top * worldSizePoints) % spacing); y < height; y += spacing) {
    lines.push(`M0 ${y.toFixed(1)}H${width.toFixed(1)}`);
  }
  return lines.join('');
}
