import type { MouseEvent, ReactNode } from 'react';

import { palettes } from '@/constants/colors';
import type { TripMapProps } from '@/device/Device';
import type { Coordinates } from '@/planning/travel';

const CLOSEST_SPAN = 0.1;

/** A street grid with the two pins, in place of the phone's map. It loads nothing. */
export function DrawnMap({ origin, destination, isDark, onPick }: TripMapProps): ReactNode {
  const colors = palettes[isDark ? 'dark' : 'light'];
  const a = origin ?? destination;
  const b = destination ?? origin;
  if (!a || !b) return null;

  const span = Math.max(
    CLOSEST_SPAN,
    2 * Math.abs(a.latitude - b.latitude),
    2 * Math.abs(a.longitude - b.longitude),
  );
  const north = (a.latitude + b.latitude + span) / 2;
  const west = (a.longitude + b.longitude - span) / 2;
  const x = ({ longitude }: Coordinates): string => `${((longitude - west) / span) * 100}%`;
  const y = ({ latitude }: Coordinates): string => `${((north - latitude) / span) * 100}%`;

  function pick({ currentTarget, clientX, clientY }: MouseEvent): void {
    const box = currentTarget.getBoundingClientRect();
    onPick({
      latitude: north - ((clientY - box.top) / box.height) * span,
      longitude: west + ((clientX - box.left) / box.width) * span,
    });
  }

  return (
    <svg
      role="img"
      aria-label="Map"
      width="100%"
      height="100%"
      onClick={pick}
      style={{ background: colors.card }}
    >
      <pattern
        id="streets"
        width="46"
        height="34"
        patternUnits="userSpaceOnUse"
        patternTransform="rotate(18)"
      >
        <path d="M0 0H46V34" fill="none" stroke={colors.divider} strokeWidth="8" />
      </pattern>
      <rect width="100%" height="100%" fill="url(#streets)" />
      <line
        x1={x(a)}
        y1={y(a)}
        x2={x(b)}
        y2={y(b)}
        stroke={colors.quiet}
        strokeWidth="2"
        strokeDasharray="5"
      />
      <g stroke={colors.card} strokeWidth="3">
        {origin && <circle cx={x(a)} cy={y(a)} r="9" fill={colors.now} />}
        {destination && <circle cx={x(b)} cy={y(b)} r="9" fill={colors.accent} />}
      </g>
    </svg>
  );
}
