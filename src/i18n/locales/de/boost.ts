import type { Translation } from '../../translation';

export const boost: Translation<'boost'> = {};
