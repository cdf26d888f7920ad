import type { Page } from '@playwright/test';
import {
  measureScreen,
  type Box,
  type MeasuredScreen,
  type MeasuredText,
} from './measure-screen';

const MIN_TARGET_SIZE_PT = 56;
/** Absorbs subpixel rounding. */
const TOLERANCE_PT = 0.5;

const AXES = [
  { start: 'left', end: 'right', overflow: 'overflowX' },
  { start: 'top', end: 'bottom', overflow: 'overflowY' },
] as const;

type Axis = (typeof AXES)[number];

function isScrollable(overflow: string): boolean {
  return overflow === 'auto' || overflow === 'scroll';
}

function findSmallTargets({ targets }: MeasuredScreen): string[] {
  return targets
    .filter(
      ({ widthPt, heightPt }) =>
        Math.min(widthPt, heightPt) < MIN_TARGET_SIZE_PT - TOLERANCE_PT,
    )
    .map(
      ({ name, widthPt, heightPt }) =>
        `Small target: "${name}" is ${Math.round(widthPt)}×${Math.round(
          heightPt,
        )} pt`,
    );
}

/** Scrolling reaches any text in a scroll view, so from there outward the scroll view itself has to fit. */
function findContainmentDefects(
  { text, box, fontSizePt, containers }: MeasuredText,
  { start, end, overflow }: Axis,
): string[] {
  let innerBox = box;
  let isOverflowing = false;
  for (const container of containers) {
    const outerBox = container.box;
    if (isScrollable(container[overflow])) {
      if (outerBox[end] - outerBox[start] < fontSizePt) {
        return [`Clipped text: "${text}"`];
      }
      innerBox = outerBox;
    } else if (
      innerBox[start] < outerBox[start] - TOLERANCE_PT ||
      innerBox[end] > outerBox[end] + TOLERANCE_PT
    ) {
      if (container[overflow] !== 'visible') {
        return [`Clipped text: "${text}"`];
      }
      isOverflowing = true;
    }
  }
  return isOverflowing ? [`Overflowing text: "${text}"`] : [];
}

function intersectBoxes(first: Box, second: Box): Box {
  return {
    left: Math.max(first.left, second.left),
    right: Math.min(first.right, second.right),
    top: Math.max(first.top, second.top),
    bottom: Math.min(first.bottom, second.bottom),
  };
}

function getVisibleBox({ box, containers }: MeasuredText): Box {
  return containers
    .filter(({ overflowY }) => overflowY !== 'visible')
    .map(container => container.box)
    .reduce(intersectBoxes, box);
}

/** The parts of a highlighted paragraph share their lines, so their bounds intersect. */
function isSameParagraph(first: MeasuredText, second: MeasuredText): boolean {
  return first.paragraphIndex === second.paragraphIndex;
}

function findOverlaps({ texts }: MeasuredScreen): string[] {
  const boxes = texts.map(getVisibleBox);
  return texts.flatMap((first, firstIndex) =>
    texts
      .slice(0, firstIndex)
      .filter((second, secondIndex) => {
        const box = intersectBoxes(boxes[firstIndex], boxes[secondIndex]);
        return (
          !isSameParagraph(first, second) &&
          first.isSticky === second.isSticky &&
          AXES.every(({ start, end }) => box[end] - box[start] > TOLERANCE_PT)
        );
      })
      .map(second => `Overlapping text: "${second.text}" and "${first.text}"`),
  );
}

/** One line for each small target and each clipped, overflowing, overlapping or broken text. */
export async function findLayoutDefects(page: Page): Promise<string[]> {
  const screen = await page.evaluate(measureScreen);
  if (screen.texts.length === 0) {
    throw new Error('measureScreen found no text: expected a rendered screen');
  }
  const defects = [
    ...findSmallTargets(screen),
    ...screen.texts.flatMap(text => [
      ...AXES.flatMap(axis => findContainmentDefects(text, axis)),
      ...text.brokenWords.map(word => `Broken word: "${word}"`),
    ]),
    ...findOverlaps(screen),
  ];
  return [...new Set(defects)];
}
