import { expect, type Page } from '@playwright/test';
import { test, type Preview } from '@test/support/preview';

/** Records the bounds of the toast in every frame, from its mount to its removal. */
function recordToastBounds(page: Page) {
  return page.evaluate(async () => {
    const bounds: { top: number; bottom: number; isPressable: boolean }[] = [];
    for (;;) {
      await new Promise(requestAnimationFrame);
      const toast = document.querySelector('#preview-phone [role=status]');
      if (toast === null && bounds.length > 0) return bounds;
      if (toast === null) continue;
      const { top, bottom, left, width } = toast.getBoundingClientRect();
      const target = document.elementFromPoint(left + width / 2, (top + bottom) / 2);
      bounds.push({ top, bottom, isPressable: toast.contains(target) });
    }
  });
}

async function answerEnergy(preview: Preview) {
  await preview.open();
  await preview.startSession('Energy');
  await preview.press(/^5/, 'radio');
}

test('a success toast stays above the buttons of Export', async ({ preview, page }) => {
  await answerEnergy(preview);

  const [bounds] = await Promise.all([recordToastBounds(page), preview.press('Finish')]);

  await preview.press('Export', 'tab');
  const buttonBox = await preview.getByRole('button', 'Send by email').boundingBox();
  expect(Math.max(...bounds.map(({ bottom }) => bottom))).toBeLessThan(buttonBox.y);
});

test('a success toast never intercepts a press', async ({ preview, page }) => {
  await answerEnergy(preview);

  const [bounds] = await Promise.all([recordToastBounds(page), preview.press('Finish')]);

  expect(bounds.filter(({ isPressable }) => isPressable)).toEqual([]);
});

test('an error toast stays below the buttons of the header', async ({ preview, page }) => {
  await answerEnergy(preview);
  await preview.selectControl('Fault', 'write');

  const [bounds] = await Promise.all([recordToastBounds(page), preview.press('Finish')]);

  const buttonBox = await preview.getByRole('button', 'Close').boundingBox();
  expect(Math.min(...bounds.map(({ top }) => top))).toBeGreaterThan(buttonBox.y + buttonBox.height);
});
