import type { Translation } from '../../translation';

export const calibration: Translation<'calibration'> = {};
