import type { Page } from '@playwright/test';

export interface TapTarget {
  name: string;
  x: number;
  y: number;
}

/** The centers of the enabled controls that a finger can reach without scrolling. */
export function listTapTargets(
  page: Page,
  selector: string,
): Promise<TapTarget[]> {
  return page.evaluate(
    controlSelector =>
      [
        ...document.querySelectorAll(
          `#app :is(${controlSelector}):not([aria-disabled=true])`,
        ),
      ].flatMap(control => {
        const { left, top, width, height } = control.getBoundingClientRect();
        const [x, y] = [left + width / 2, top + height / 2];
        const name = control.ariaLabel ?? control.textContent ?? '';
        return control.contains(document.elementFromPoint(x, y))
          ? [{ name, x, y }]
          : [];
      }),
    selector,
  );
}

/**
 * Taps twice at one point, 200 ms apart on the app's clock however slow the
 * computer is. Resolves to the name of the control that the second tap
 * operated, or to null if that tap changed nothing.
 */
export function doubleTap(
  page: Page,
  target: TapTarget,
): Promise<string | null> {
  return page.evaluate(async ({ x, y }) => {
    const { store, services } = preview;
    const readingTimeMs = 2_000;
    const tapIntervalMs = 200;
    const renderTimeMs = 100;

    function describeApp(): string {
      const controls = [...document.querySelectorAll('#app [role]')];
      return JSON.stringify([
        document.querySelector('#app')?.textContent,
        controls.map(({ ariaChecked, ariaExpanded, ariaSelected }) => [
          ariaChecked,
          ariaExpanded,
          ariaSelected,
        ]),
        services.shareSheet,
        services.permissions,
      ]);
    }

    /** Returns after React and the thunks have run, but before any timer can. */
    async function tapPoint(): Promise<void> {
      const element = document.elementFromPoint(x, y);
      for (const type of ['mousedown', 'mouseup', 'click']) {
        element?.dispatchEvent(
          new MouseEvent(type, {
            bubbles: true,
            cancelable: true,
            clientX: x,
            clientY: y,
          }),
        );
      }
      for (let index = 0; index < 100; index += 1) {
        await Promise.resolve();
      }
    }

    let nowMs = services.clock.getMonotonicMs() + readingTimeMs;
    services.clock.getMonotonicMs = () => nowMs;
    services.screenReader.isRunning = false;
    await tapPoint();
    await new Promise(resolve => setTimeout(resolve, renderTimeMs));

    nowMs += tapIntervalMs;
    const control = document.elementFromPoint(x, y)?.closest('[role]');
    const [state, description] = [store.getState(), describeApp()];
    await tapPoint();
    const hasActed =
      store.getState() !== state || describeApp() !== description;
    return hasActed ? control?.ariaLabel ?? control?.textContent ?? '' : null;
  }, target);
}
