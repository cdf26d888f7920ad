export interface Box {
  left: number;
  right: number;
  top: number;
  bottom: number;
}

export interface Container {
  box: Box;
  overflowX: string;
  overflowY: string;
}

export interface MeasuredText {
  text: string;
  /** The bounds of its words, without leading. */
  box: Box;
  fontSizePt: number;
  /** Equal for the text nodes of one paragraph. */
  paragraphIndex: number;
  /** On an opaque header, under which other text scrolls. */
  isSticky: boolean;
  brokenWords: string[];
  /** From its parent outward. */
  containers: Container[];
}

export interface MeasuredScreen {
  texts: MeasuredText[];
  targets: { name: string; widthPt: number; heightPt: number }[];
}

/** Runs in the page, so it refers to nothing outside its body. Covered screens have states of their own. */
export function measureScreen(): MeasuredScreen {
  const targetSelector =
    'button, a, input, textarea, [role=button], [role=link], [role=switch], [role=checkbox], [role=radio], [role=tab], [role=slider]';
  // A line may end after a space, a hyphen, a dash, a slash or an ellipsis.
  const wordPattern = /[^\s\-–—/…]+/g;
  // These scripts have no spaces, so a line may end after any character.
  const unspacedPattern =
    /[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Thai}]/u;

  const elements = [...document.querySelectorAll<HTMLElement>('#app *')].filter(
    element =>
      element.checkVisibility() &&
      element.closest('[data-testid=inert-region]') === null,
  );

  function listContainers(element: Element | null): Container[] {
    if (element === null) {
      return [];
    }
    const { display, overflowX, overflowY } = getComputedStyle(element);
    const { left, right, top, bottom } = element.getBoundingClientRect();
    const box = { left, right, top, bottom };
    const outerContainers = listContainers(element.parentElement);
    return ['contents', 'inline'].includes(display)
      ? outerContainers
      : [{ box, overflowX, overflowY }, ...outerContainers];
  }

  function findParagraph(element: HTMLElement): HTMLElement {
    return getComputedStyle(element).display === 'inline'
      ? findParagraph(element.parentElement!)
      : element;
  }

  function measureText(node: Text, parent: HTMLElement): MeasuredText {
    const paragraph = findParagraph(parent);
    // Illustrations are scaled by a transform, which the computed font size leaves out.
    const scale =
      paragraph.getBoundingClientRect().height / paragraph.offsetHeight;
    const fontSizePt = parseFloat(getComputedStyle(parent).fontSize) * scale;
    // A caption keeps the size that the user chose, so a word wider than its bubble has to break.
    const isCaption =
      parent.closest(
        '[data-testid=caption-text], [data-testid=partial-text]',
      ) !== null;
    const range = document.createRange();
    const words = [...node.data.matchAll(wordPattern)].map(match => {
      range.setStart(node, match.index);
      range.setEnd(node, match.index + match[0].length);
      const rects = [...range.getClientRects()].filter(rect => rect.width > 0);
      return { word: match[0], rects };
    });
    const rects = words.flatMap(word => word.rects);
    const centersY = rects.map(({ top, bottom }) => (top + bottom) / 2);
    return {
      text: node.data.slice(0, 60),
      box: {
        left: Math.min(...rects.map(({ left }) => left)),
        right: Math.max(...rects.map(({ right }) => right)),
        top: Math.min(...centersY) - fontSizePt / 2,
        bottom: Math.max(...centersY) + fontSizePt / 2,
      },
      fontSizePt,
      paragraphIndex: elements.indexOf(paragraph),
      isSticky: parent.closest('[data-testid=sticky-header]') !== null,
      brokenWords: words
        .filter(word =>
          word.rects.some(
            ({ top }) => top > word.rects[0].top + fontSizePt / 2,
          ),
        )
        .map(({ word }) => word)
        .filter(word => !isCaption && !unspacedPattern.test(word)),
      containers: listContainers(parent),
    };
  }

  /** A placeholder has no text node, and an input draws it on one line. */
  function measurePlaceholder(input: HTMLInputElement): MeasuredText {
    const style = getComputedStyle(input);
    const context = document.createElement('canvas').getContext('2d')!;
    context.font = `${style.fontSize} ${style.fontFamily}`;
    const { left, top, bottom } = input.getBoundingClientRect();
    const widthPt =
      context.measureText(input.placeholder).width +
      parseFloat(style.paddingLeft) +
      parseFloat(style.paddingRight);
    return {
      text: input.placeholder,
      box: { left, right: left + widthPt, top, bottom },
      fontSizePt: parseFloat(style.fontSize),
      paragraphIndex: elements.indexOf(input),
      isSticky: false,
      brokenWords: [],
      containers: listContainers(input),
    };
  }

  const texts = elements.flatMap(element =>
    element instanceof HTMLInputElement && element.matches(':placeholder-shown')
      ? [measurePlaceholder(element)]
      : [...element.childNodes]
          .filter(node => node instanceof Text)
          .filter(
            node =>
              node.data.match(wordPattern) && !element.matches('textarea'),
          )
          .map(node => measureText(node, element)),
  );
  const targets = elements
    .filter(element => element.matches(targetSelector))
    .map(element => {
      const { width, height } = element.getBoundingClientRect();
      const name = element.ariaLabel ?? element.textContent ?? '';
      return { name, widthPt: width, heightPt: height };
    });
  return { texts, targets };
}
