import { getDistance } from 'geolib';

import type { RouteEstimator } from '@/device/Device';
import type { TravelMode } from '@/planning/records';

const kilometresPerHour: Record<TravelMode, number> = { drive: 40, walk: 5, transit: 25 };

export const straightLineEstimator: RouteEstimator = {
  async estimate({ coordinates: from }, { coordinates: to }, mode) {
    if (!from || !to) throw new Error('unavailable');
    return Math.ceil((getDistance(from, to) / 1000 / kilometresPerHour[mode]) * 60);
  },
};
