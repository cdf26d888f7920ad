export function ScreenFlash(): null {
  return null;
}
