import {useId, type ReactNode} from 'react';
import type {PositionMapProps} from '../../../src/platform';

const PIXELS_PER_DEGREE = 100_000;
const BLOCK_SIZE = 76;

/** A drawn street grid that moves with the position; no tile service is used. */
export function SchematicMap({
  position,
  markerColor,
  accessibilityLabel,
}: PositionMapProps): ReactNode {
  const patternId = useId();
  const offsetX = (-position.lng * PIXELS_PER_DEGREE) % BLOCK_SIZE;
  const offsetY = (position.lat * PIXELS_PER_DEGREE) % BLOCK_SIZE;
  return (
    <svg role="img" aria-label={accessibilityLabel} width="100%" height="100%">
      <pattern
        id={patternId}
        width={BLOCK_SIZE}
        height={BLOCK_SIZE}
        patternUnits="userSpaceOnUse"
        patternTransform={`rotate(18) translate(${offsetX} ${offsetY})`}>
        <rect width={BLOCK_SIZE} height={BLOCK_SIZE} fill="#fff" />
        <rect
          x={4}
          y={4}
          width={BLOCK_SIZE - 8}
          height={BLOCK_SIZE - 8}
          rx={3}
          fill="#e6ebe2"
        />
      </pattern>
      <rect width="100%" height="100%" fill={`url(#${patternId})`} />
      <svg x="50%" y="50%" overflow="visible">
        <circle
          r={Math.min(48 + position.accuracyM, 96)}
          fill="#66cef566"
          stroke="#0060af"
          strokeWidth={2}
        />
        <path
          d="M0 0C-6-9-15-17-15-27a15 15 0 0 1 30 0C15-17 6-9 0 0Z"
          fill={markerColor}
          stroke="#fff"
          strokeWidth={2}
        />
        <circle cy={-27} r={5.5} fill="#fff" />
      </svg>
    </svg>
  );
}
