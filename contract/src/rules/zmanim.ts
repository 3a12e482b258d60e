/** How far below the horizon the sun is when tefillin may first be worn, by each custom. */
export const TEFILLIN_DEGREES = [11, 11.5, 10.2] as const;
export const NIGHTFALL_DEGREES = 8.5;
