import { fireEventAsync, screen } from '@testing-library/react-native';
import { buildMeasurement } from '@test/fakes/records';
import { launchApp, press, readMeasurements, startSession, typeText } from '@test/support/app';

async function answerLifeSatisfaction(answers) {
  for (const answer of answers) await press(new RegExp(`^${answer}, `), 'radio');
}

describe('life satisfaction', () => {
  test('shows the score, the band and the change since the previous entry', async () => {
    const previous = buildMeasurement({ value: { scaleType: 'swl', items: [4, 4, 4, 4, 4] } });
    await launchApp({ measurements: [previous] });
    await startSession('Life satisfaction');

    await answerLifeSatisfaction([7, 7, 7, 6, 4]);

    expect(screen.getByText('31')).toBeOnTheScreen();
    expect(screen.getByText('Extremely satisfied')).toBeOnTheScreen();
    expect(screen.getByText('11 points higher than on 11 Jan')).toBeOnTheScreen();
  });

  test('returns to a statement that was left unanswered', async () => {
    await launchApp();
    await startSession('Life satisfaction');

    await press('Next statement');
    await answerLifeSatisfaction([5, 5, 5, 5]);

    expect(screen.getByText('In most ways my life is close to my ideal.')).toBeOnTheScreen();
  });

  test('an answer can be changed from the result', async () => {
    const phone = await launchApp();
    await startSession('Life satisfaction');
    await answerLifeSatisfaction([5, 5, 5, 5, 5]);

    await press('Your answers');
    await press('I am satisfied with my life.');
    await answerLifeSatisfaction([1]);
    await press('Finish');

    expect(await readMeasurements(phone)).toMatchObject([{ value: { items: [5, 5, 1, 5, 5] } }]);
  });
});

test('depression item 19 shows the supportive message as soon as it is answered', async () => {
  await launchApp();
  await startSession('Depression');
  for (let index = 0; index < 18; index += 1) await press('Next statement');

  await press('Some of the time', 'radio');

  expect(screen.getByText('You don’t have to carry this alone')).toBeOnTheScreen();
});

describe('blood pressure', () => {
  const RANGE_ERROR = 'Systolic must be a whole number from 60 to 260';

  async function typeSystolic(text) {
    const phone = await launchApp();
    await startSession('Blood pressure');
    await typeText('Systolic', text);
    return phone;
  }

  test('an unfinished number has no error', async () => {
    await typeSystolic('12');

    expect(screen.queryByText(RANGE_ERROR)).not.toBeOnTheScreen();
  });

  test('an unfinished number has an error once the field loses focus', async () => {
    await typeSystolic('12');

    await fireEventAsync(screen.getByLabelText('Systolic'), 'blur');

    expect(screen.getByText(RANGE_ERROR)).toBeOnTheScreen();
  });

  test('"12o" is an error', async () => {
    await typeSystolic('12o');

    expect(screen.getByText(RANGE_ERROR)).toBeOnTheScreen();
  });

  test('a very high reading in Arabic-Indic digits gives advice and is saved', async () => {
    const phone = await typeSystolic(' ١٨٥');
    await typeText('Diastolic', '٩٥');
    expect(screen.getByText('This reading is very high')).toBeOnTheScreen();

    await press('Finish');

    expect(await readMeasurements(phone)).toMatchObject([
      { value: { systolic: 185, diastolic: 95, pulse: null } },
    ]);
  });
});

test('a questionnaire result says when the previous result cannot be read', async () => {
  const phone = await launchApp();
  await startSession('Life satisfaction');
  jest.spyOn(phone.database, 'selectRows').mockRejectedValue(new Error('injected fault'));

  await answerLifeSatisfaction([5, 5, 5, 5, 5]);

  expect(screen.getByText('Your previous result couldn’t be loaded.')).toBeOnTheScreen();
});
