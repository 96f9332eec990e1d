import { expect, type Page } from '@playwright/test';

/** react-native-web hard-codes this property of `Dimensions`, and has no setter for it. */
const DEFAULT_DIMENSIONS_SOURCE = 'fontScale: 1,';

/** Runs in the page. Scales each text by `fontScale`, up to its `maxFontSizeMultiplier`. */
function scaleTexts(fontScale: number) {
  function getReactField(element: Element, prefix: string) {
    return Object.entries(element).find(([key]) => key.startsWith(prefix))?.[1];
  }

  // react-native-web does not forward the prop to the DOM, so it is read from React's fibers.
  function findMaxMultiplier(element: Element): number | undefined {
    const hostFiber = getReactField(element, '__reactFiber');
    // An element that Reanimated has cloned for an exit animation has no fiber.
    if (hostFiber === undefined) return undefined;
    const isCurrent = hostFiber.memoizedProps === getReactField(element, '__reactProps');
    for (let fiber = isCurrent ? hostFiber : hostFiber.alternate; fiber; fiber = fiber.return) {
      const multiplier = fiber.memoizedProps?.maxFontSizeMultiplier;
      if (multiplier !== undefined) return multiplier;
    }
  }

  new MutationObserver(() => {
    for (const element of document.querySelectorAll<HTMLElement>('[dir=auto], [dir=auto] span')) {
      const scale = Math.min(fontScale, findMaxMultiplier(element) ?? 1);
      element.style.setProperty('text-size-adjust', `${100 * scale}%`);
    }
  }).observe(document, { childList: true, characterData: true, subtree: true });
}

/**
 * Simulates the system text size, which react-native-web ignores. Chromium applies
 * `text-size-adjust` only with `isMobile`. `adjustsFontSizeToFit` is not simulated.
 */
export async function simulateFontScale(page: Page, fontScale: number) {
  await page.addInitScript(scaleTexts, fontScale);
  await page.route('**/index.tsx.bundle?*', async (route) => {
    const response = await route.fetch({ timeout: 0 });
    const source = await response.text();
    expect(source.includes(DEFAULT_DIMENSIONS_SOURCE), 'the bundle sets fontScale').toBe(true);
    const body = source.replaceAll(DEFAULT_DIMENSIONS_SOURCE, `fontScale: ${fontScale},`);
    await route.fulfill({ response, body });
  });
}
