export const tabBar = { height: 60, gapBelow: 6 };
export const plusButton = { size: 60, gapRight: 18 };
