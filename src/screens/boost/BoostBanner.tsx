export function BoostBanner(): null {
  return null;
}
