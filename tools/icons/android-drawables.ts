import { BRAND_MARK } from '../../src/theme/brand-mark';
import { computeMarkTransform, GLOW, roundCoordinate } from './icon-layout';

const ADAPTIVE_ICON_SIZE_DP = 108;
const VISIBLE_ICON_SIZE_DP = 72;
// Keeps the mark inside the 66 dp circle that no launcher mask cuts.
const ADAPTIVE_MARK_FRACTION = 0.5;
const NOTIFICATION_ICON_SIZE_DP = 24;

function createVector(sizeDp: number, content: string): string {
  return `<?xml version="1.0" encoding="utf-8"?>
<!-- Written by npm run icons. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    xmlns:aapt="http://schemas.android.com/aapt"
    android:width="${sizeDp}dp"
    android:height="${sizeDp}dp"
    android:viewportWidth="${sizeDp}"
    android:viewportHeight="${sizeDp}">
${content}
</vector>
`;
}

function createMarkVector(
  sizeDp: number,
  markFraction: number,
  raysColor: string,
): string {
  const { offset, scale } = computeMarkTransform(sizeDp, markFraction);
  return createVector(
    sizeDp,
    `    <group android:scaleX="${scale}" android:scaleY="${scale}" android:translateX="${offset}" android:translateY="${offset}">
        <path android:fillColor="${BRAND_MARK.bubbleColor}" android:pathData="${BRAND_MARK.bubblePath}" />
        <path android:fillColor="${raysColor}" android:pathData="${BRAND_MARK.raysPath}" />
    </group>`,
  );
}

function createBackgroundVector(): string {
  const size = ADAPTIVE_ICON_SIZE_DP;
  const centerY = roundCoordinate(
    size / 2 + (GLOW.centerY - 0.5) * VISIBLE_ICON_SIZE_DP,
  );
  const radius = roundCoordinate(GLOW.radius * VISIBLE_ICON_SIZE_DP);
  return createVector(
    size,
    `    <path android:pathData="M0 0H${size}V${size}H0Z">
        <aapt:attr name="android:fillColor">
            <gradient
                android:type="radial"
                android:centerX="${size / 2}"
                android:centerY="${centerY}"
                android:gradientRadius="${radius}"
                android:startColor="${GLOW.color}"
                android:endColor="${BRAND_MARK.backgroundColor}" />
        </aapt:attr>
    </path>`,
  );
}

/** Vector drawables by their path in the repository. */
export function createAndroidDrawables(): Record<string, string> {
  return {
    'android/app/src/main/res/drawable/ic_launcher_background.xml':
      createBackgroundVector(),
    'android/app/src/main/res/drawable/ic_launcher_foreground.xml':
      createMarkVector(
        ADAPTIVE_ICON_SIZE_DP,
        ADAPTIVE_MARK_FRACTION,
        BRAND_MARK.raysColor,
      ),
    // The capture service needs it at compile time; Notifee finds it by name.
    'modules/audio-engine/android/src/main/res/drawable/ic_notification.xml':
      createMarkVector(NOTIFICATION_ICON_SIZE_DP, 1, BRAND_MARK.bubbleColor),
  };
}
