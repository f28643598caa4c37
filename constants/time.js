export const MS_PER_SECOND = 1000;
export const SECONDS_PER_DAY = 86_400;
export const MONTHS_PER_YEAR = 12;
export const MS_PER_DAY = SECONDS_PER_DAY * MS_PER_SECOND;
