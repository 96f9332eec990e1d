import { expect, type Page } from '@playwright/test';
import axe from 'axe-core';
import { test as previewTest } from './preview';

const ANIMATION_TIMEOUT_MS = 500;
const HIDE_CONTROLS_CSS = '.preview-panel { display: none }';

async function listSeriousViolations(page: Page) {
  await page.evaluate(axe.source);
  // A toast can be fading out during the run, which axe would report as low contrast.
  const { violations } = await page.evaluate<axe.AxeResults>(
    'axe.run({ include: "#preview-phone", exclude: "[role=status]" })',
  );
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html.slice(0, 200)}`));
}

/** Scrolls the visible screen by `pageCount` heights. Returns false if it did not move. */
function scrollScreen(page: Page, pageCount: number) {
  return page.evaluate((count) => {
    const scroller = [...document.querySelectorAll('#preview-phone div')].findLast(
      (element) =>
        getComputedStyle(element).overflowY === 'auto' &&
        element.checkVisibility({ visibilityProperty: true }) &&
        !element.closest('[aria-hidden=true]'),
    );
    const previousTop = scroller?.scrollTop;
    scroller?.scrollBy(0, count * (scroller.clientHeight - 60));
    return scroller?.scrollTop !== previousTop;
  }, pageCount);
}

type Capture = (name: string, options?: { pageCount?: number }) => Promise<void>;

/**
 * `capture` writes screenshots/<size>-<scheme>/<name>.png, and fails the test if axe finds a
 * serious or critical violation. `pageCount` captures up to that many heights from the top.
 */
export const test = previewTest.extend<{ capture: Capture }>({
  capture: async ({ page }, provideFixture, { project }) => {
    const directory = `screenshots/${project.name.replace('screens-', '')}`;
    await provideFixture(async (name, { pageCount } = {}) => {
      if (pageCount !== undefined) await scrollScreen(page, -100);
      await page.mouse.move(0, 0);
      for (let index = 0; index < (pageCount ?? 1); index += 1) {
        if (index > 0 && !(await scrollScreen(page, 1))) break;
        await page.waitForTimeout(ANIMATION_TIMEOUT_MS);
        const path = `${directory}/${name}${index === 0 ? '' : `-${index + 1}`}.png`;
        await page.screenshot({ path, style: HIDE_CONTROLS_CSS });
      }
      expect.soft(await listSeriousViolations(page), name).toEqual([]);
    });
  },
});
