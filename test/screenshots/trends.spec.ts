import { expect } from '@playwright/test';
import { test } from '@test/support/capture';

/** The list is virtualised, so a card exists only once it is near the viewport. */
async function openTrend(preview, title: string) {
  const card = preview.getByRole('button', new RegExp(`^${title}.*(entr|Last recorded)`));
  await preview.page.mouse.move(160, 300);
  while (!(await card.first().isVisible())) {
    await preview.page.mouse.wheel(0, 200);
    await preview.page.waitForTimeout(100);
  }
  // Scrolling can recycle the element for another card, so the click must locate it afresh.
  await card.first().scrollIntoViewIfNeeded();
  await preview.page.waitForTimeout(300);
  await card.first().click();
}

async function recordMeasurement(preview, scaleLabel: string, answer: string, unitLabel?: string) {
  await preview.press('Home', 'tab');
  await preview.press('Measure now');
  for (const checkbox of await preview.getByRole('checkbox').all())
    await checkbox.setChecked(false);
  await preview.press(scaleLabel, 'checkbox');
  await preview.press('Start');
  await preview.press(new RegExp(`^${answer}`), 'radio');
  if (unitLabel) await preview.fill('Of what? (optional)', unitLabel);
  await preview.press('Finish');
  await preview.getByText('1 entry saved').waitFor();
  await preview.getByText('1 entry saved').waitFor({ state: 'hidden' });
}

test('Trends with a diary', async ({ preview, capture }) => {
  await preview.openSample();
  await preview.press('Trends', 'tab');
  await capture('trends', { pageCount: 8 });
  await preview.press('Week', 'radio');
  await capture('trends-week', { pageCount: 3 });
});

test('The pain trend in each period', async ({ preview, capture }) => {
  await preview.openSample();
  await preview.press('Trends', 'tab');
  await openTrend(preview, 'Pain \\(0');
  await capture('trend-pain', { pageCount: 4 });
  await preview.press('Week', 'radio');
  const chart = preview.getByRole('slider');
  await expect(chart).toHaveAccessibleName(/5 Jan – 11 Jan/);
  await chart.hover();
  await preview.page.mouse.down();
  await preview.page.mouse.move(50, (await chart.boundingBox())!.y + 100, { steps: 8 });
  await preview.page.mouse.up();
  await expect(chart).toHaveAttribute('aria-valuetext', /^Tue 5 Jan/);
  await capture('trend-pain-week');
  await preview.press('Year', 'radio');
  await capture('trend-pain-year', { pageCount: 2 });
});

test('The chart of each kind of scale', async ({ preview, capture }) => {
  await preview.openSample();
  await preview.press('Trends', 'tab');
  for (const title of ['Pain \\(4', 'Sleep', 'Coffee', 'Blood', 'Stool', 'Life', 'Depression']) {
    await openTrend(preview, title);
    if (title === 'Depression') await preview.press('All', 'radio');
    await capture(`trend-scale-${title.replace(/\W/g, '').toLowerCase()}`);
    await preview.press('Back');
  }
});

test('A trend over several years', async ({ preview, capture }) => {
  await preview.open({ pendingCommand: { type: 'large', measurementCount: 30_000 } });
  await preview.press('Trends', 'tab');
  await openTrend(preview, 'Blood');
  await preview.press('All', 'radio');
  await preview.getByRole('button', /^Mar 2026/).waitFor();
  await capture('trend-years', { pageCount: 4 });
  await preview.press(/^Mar 2026/);
  await capture('trend-years-month');
});

test('Trends with no entry, one and two', async ({ preview, capture }) => {
  await preview.open();
  await preview.press('Trends', 'tab');
  await capture('trends-empty');
  await recordMeasurement(preview, 'Energy', '10');
  await recordMeasurement(
    preview,
    'Units consumed',
    '2',
    'Decaffeinated oat milk cappuccino, large',
  );
  await recordMeasurement(preview, 'Units consumed', '1');
  await recordMeasurement(preview, 'Units consumed', '3');
  await preview.press('Trends', 'tab');
  await capture('trends-few', { pageCount: 2 });
  for (const title of ['Energy', 'Decaffeinated', 'Unlabelled']) {
    await openTrend(preview, title);
    await capture(`trends-few-${title.toLowerCase()}`);
    await preview.press('Back');
  }
});

test('Trends while it loads and when it fails', async ({ preview, capture }) => {
  await preview.openSample();
  await preview.selectControl('Fault', 'slowRead');
  await preview.press('Trends', 'tab');
  await capture('trends-loading');
  await preview.selectControl('Fault', 'read');
  await preview.press('Week', 'radio');
  await capture('trends-error');
});
