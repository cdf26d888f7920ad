import type { Feature } from '../store/types';

export const keywordsFeature: Feature = {};
