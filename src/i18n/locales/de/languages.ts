import type { Translation } from '../../translation';

export const languages: Translation<'languages'> = {};
