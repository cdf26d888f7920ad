import type { Translation } from '../../translation';

export const keywords: Translation<'keywords'> = {};
