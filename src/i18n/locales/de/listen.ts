import type { Translation } from '../../translation';

export const listen: Translation<'listen'> = {};
