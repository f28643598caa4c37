import { ROW_HEIGHT } from '../../constants/layout';

// Above FREE_ROW_LIMIT, so that a row beyond that limit would be mounted without scrolling.
export const VIEWPORT_ROW_COUNT = 22;

export const ROW_LAYOUT = { x: 0, y: 0, width: 390, height: ROW_HEIGHT };
export const VIEWPORT_LAYOUT = { ...ROW_LAYOUT, height: VIEWPORT_ROW_COUNT * ROW_HEIGHT };
