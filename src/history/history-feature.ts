import type { Feature } from '../store/types';

export const historyFeature: Feature = {};
