import type { Feature } from '../store/types';

export const boostFeature: Feature = {};
