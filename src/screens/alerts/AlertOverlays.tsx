export function AlertOverlays(): null {
  return null;
}
