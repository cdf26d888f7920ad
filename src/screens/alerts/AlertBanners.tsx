export function AlertBanners(): null {
  return null;
}
