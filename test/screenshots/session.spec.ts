import { test } from '@test/support/capture';

test('Measure now', async ({ preview, capture }) => {
  await preview.open();
  await preview.press('Measure now');
  await preview.press('Energy', 'checkbox');
  await preview.press('Sleep', 'checkbox');
  await capture('measure-now', { pageCount: 2 });
});

test('the short scales', async ({ preview, capture }) => {
  await preview.openSample();
  await preview.startSession(
    'Pain (0–10)',
    'Pain (4-point)',
    'Energy',
    'Sleep',
    'Units consumed',
    'Stool',
  );
  await preview.press('5, Moderate', 'radio');
  await capture('session-nrs11', { pageCount: 2 });
  await preview.press('Next');
  await preview.press('Mild', 'radio');
  await capture('session-pain4');
  await preview.press('Next');
  await capture('session-energy');
  await preview.press('Skip');
  await preview.press('4, Good', 'radio');
  await preview.press('Increase hours slept');
  await capture('session-sleep', { pageCount: 1 });
  await preview.press('Next');
  await capture('session-units');
  await preview.press('Skip');
  await preview.press(/^Type 4/, 'radio');
  await capture('session-bristol', { pageCount: 2 });
  await preview.press('Close');
  await capture('session-leave');
  await preview.press('Save answers');
  await capture('session-saved');
});

test('blood pressure', async ({ preview, capture }) => {
  await preview.open();
  await preview.startSession('Blood pressure');
  await preview.fill('Systolic', '80');
  await preview.fill('Diastolic', '90');
  await capture('session-bp-invalid');
  await preview.fill('Systolic', '184');
  await capture('session-bp-high', { pageCount: 2 });
});

test('life satisfaction', async ({ preview, capture }) => {
  await preview.openSample();
  await preview.startSession('Life satisfaction');
  for (const answer of [6, 5, 6, 6]) await preview.press(new RegExp(`^${answer}, `), 'radio');
  await capture('session-swl', { pageCount: 1 });
  await preview.press(/^4, /, 'radio');
  await preview.press(/^Your answers/);
  await capture('session-swl-result', { pageCount: 3 });
});

test('depression', async ({ preview, capture }) => {
  await preview.open();
  await preview.startSession('Depression');
  for (let index = 0; index < 18; index += 1) await preview.press('Some of the time', 'radio');
  await capture('session-zung');
  await preview.press('Some of the time', 'radio');
  await capture('session-zung-support');
  await preview.press('Some of the time', 'radio');
  await capture('session-zung-result', { pageCount: 2 });
});

test('a failed save', async ({ preview, capture }) => {
  await preview.open({ fault: 'write' });
  await preview.startSession('Energy');
  await preview.press('7, High', 'radio');
  await preview.press('Finish');
  await capture('session-failed');
});
