import { fireEvent, screen } from '@testing-library/react-native';

import { openCourseDetail } from '../../../../test/openCourseDetail';
import { pressButton } from '../../../../test/renderApp';

const ITEMS = Array(1250).fill({});

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(2027, 2, 10, 12) });
});

test('says how much is seen before a newly set exam', async () => {
  await openCourseDetail({ courses: [{ items: ITEMS }] });

  await pressButton(/Add an exam date/);
  fireEvent.changeText(screen.getByLabelText('Exam date'), '2027-03-31');
  await pressButton('Save');

  expect(await screen.findByText(/you’ll see 420 of 1,250 before the exam/)).toBeOnTheScreen();
});

test('raises the daily limit to cover everything in one tap', async () => {
  const runtime = await openCourseDetail({ courses: [{ examDate: '2027-03-31', items: ITEMS }] });

  await pressButton('Cover it all at 60 a day');

  expect(await screen.findByText(/^On track/)).toBeOnTheScreen();
  expect(runtime.settingsStore.getState().newItemsPerDay).toBe(60);
});

test('says when the highest limit is too low', async () => {
  await openCourseDetail({ courses: [{ examDate: '2027-03-12', items: ITEMS }] });

  expect(screen.getByText(/500 a day, only reaches 1,000/)).toBeOnTheScreen();
});

test('says when an earlier exam shares the limit', async () => {
  const earlierCourse = { title: 'Anatomy', examDate: '2027-03-11', items: Array(40).fill({}) };

  await openCourseDetail({ courses: [earlierCourse, { examDate: '2027-03-12', items: [{}] }] });

  expect(screen.getByText(/Other exams come first/)).toBeOnTheScreen();
});

test('removes the date of a past exam', async () => {
  await openCourseDetail({ courses: [{ examDate: '2027-03-09' }] });

  await pressButton(/This exam is over/);
  await pressButton('Remove date');

  expect(await screen.findByText('Add an exam date')).toBeOnTheScreen();
});
