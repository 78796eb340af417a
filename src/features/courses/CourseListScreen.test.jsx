import { act, screen, userEvent } from '@testing-library/react-native';

import { findProgressBar, openCourses } from '../../../test/courseScreenActions';
import { createTestRuntime } from '../../../test/createTestRuntime';
import {
  createTextPages,
  getSourceRow,
  importPdf,
  importText,
} from '../../../test/generationTestUtils';
import { pressButton } from '../../../test/renderApp';
import { MINUTE_MS } from '../../platform/time/timeUnits';

const ROUND_TRIP_MS = 2000;

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(2027, 2, 10, 12) });
});

test('shows the item count, due count and mastery of a ready course', async () => {
  const items = [{ dueDate: '2027-03-10' }, { dueDate: '2027-04-01', intervalDays: 21 }, {}, {}];

  await openCourses(await createTestRuntime({ courses: [{ items }] }));

  expect(await findProgressBar('25% mastered · 1 learning · 2 new')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /Cell Biology/ })).toHaveTextContent(/4 items.*1 due/);
});

test('shows a paused course without a due count', async () => {
  const course = { isPaused: 1, examDate: '2027-03-22', items: [{ dueDate: '2027-03-10' }] };

  await openCourses(await createTestRuntime({ courses: [course] }));

  expect(await screen.findByText('1 item · exam in 12 days')).toBeOnTheScreen();
  expect(screen.getByText('Paused')).toBeOnTheScreen();
  expect(screen.queryByText('1 due')).not.toBeOnTheScreen();
});

test('opens 300 courses with one screen of cards mounted', async () => {
  await openCourses(await createTestRuntime({ courses: Array(300).fill({}) }));

  expect(await screen.findAllByText('Cell Biology')).toHaveLength(5);
});

test('shows pages being read, then sections being covered', async () => {
  const runtime = await createTestRuntime();
  runtime.apiClient.setDelayMs(ROUND_TRIP_MS);
  await importPdf(runtime, createTextPages(40));

  await openCourses(runtime);

  expect(await findProgressBar(/of 40 pages/)).toBeOnTheScreen();
  expect(await findProgressBar(/of 1\d sections/)).toBeOnTheScreen();
});

describe('a course that is advancing', () => {
  let runtime;

  beforeEach(async () => {
    runtime = await createTestRuntime();
    runtime.apiClient.setDelayMs(MINUTE_MS);
    await importText(runtime);
    await openCourses(runtime);
    await findProgressBar('0 of 1 section');
  });

  test('asks to keep the app open', () => {
    expect(screen.getByText(/^Keep Unlatch open/)).toBeOnTheScreen();
  });

  test('says when it is in line', async () => {
    const { id } = await getSourceRow(runtime);

    await act(async () => runtime.requestScheduler.waitReasonStore.setState({ [id]: 'in_line' }));

    expect(screen.getByText('You’re in line')).toBeOnTheScreen();
  });

  test('plays one haptic when it is ready', async () => {
    await act(() => jest.advanceTimersByTimeAsync(MINUTE_MS));

    expect(runtime.haptics.playedEffects.filter((effect) => effect === 'success')).toHaveLength(1);
  });

  test('holds a wake lock', () => {
    expect(runtime.wakeLock.heldTags.size).toBe(1);
  });

  test('releases the wake lock once it is ready', async () => {
    await act(() => jest.advanceTimersByTimeAsync(MINUTE_MS));

    expect(runtime.wakeLock.heldTags.size).toBe(0);
  });
});

describe('a long press', () => {
  beforeEach(async () => {
    await openCourses(await createTestRuntime({ courses: [{ items: [{}] }] }));
    await userEvent.longPress(await screen.findByRole('button', { name: /Cell Biology/ }));
  });

  test('deletes the course after confirmation', async () => {
    await pressButton('Delete course');

    expect(await screen.findByText('No courses yet')).toBeOnTheScreen();
  });

  test('keeps the course on Cancel', async () => {
    await pressButton('Cancel');

    expect(screen.getByText('Cell Biology')).toBeOnTheScreen();
  });
});
