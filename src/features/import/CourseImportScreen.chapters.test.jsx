import { act, fireEventAsync, screen } from '@testing-library/react-native';

import { createFakePdf } from '../../../dev/fakes/fakeSourceFiles';
import { fillField, generateCourse, selectFile } from '../../../test/courseScreenActions';
import { createTestRuntime } from '../../../test/createTestRuntime';
import { createTextPages, selectValues } from '../../../test/generationTestUtils';
import { pressButton, pressControl, renderApp } from '../../../test/renderApp';
import { MINUTE_MS } from '../../platform/time/timeUnits';

let runtime;

beforeEach(async () => {
  jest.useFakeTimers();
  runtime = await createTestRuntime();
  await renderApp(runtime);
  await pressButton('Import your first course');
});

describe('chapters', () => {
  const listSourcePages = () =>
    selectValues(runtime, 'SELECT MIN(firstPage), MAX(lastPage) FROM source_chunks');

  beforeEach(() => {
    const outline = [
      { title: 'Membranes', level: 1, pageNumber: 1 },
      { title: 'Organelles', level: 1, pageNumber: 7 },
      { title: 'Respiration', level: 1, pageNumber: 13 },
    ];
    return selectFile(
      runtime,
      'book.pdf',
      createFakePdf(createTextPages(18), undefined, { outline }),
    );
  });

  test('are not requested before the student asks for them', () => {
    expect(runtime.apiClient.requests).toEqual([]);
  });

  test('that are checked are the only ones generated', async () => {
    await pressButton(/^Choose chapters/);
    await pressControl('checkbox', 'Organelles');

    await generateCourse('Generate from 1 chapter');

    expect(await listSourcePages()).toEqual([7, 12]);
  });

  test('can be replaced by page numbers', async () => {
    await pressButton(/^Choose chapters/);
    await pressButton('Enter page numbers instead');
    await fillField('Pages', '5-9');

    await generateCourse('Generate from these pages');

    expect(await listSourcePages()).toEqual([5, 9]);
  });

  test('reject a page number past the end', async () => {
    await pressButton(/^Choose chapters/);
    await pressButton('Enter page numbers instead');
    await fillField('Pages', '5-19');

    await pressButton('Generate from these pages');

    expect(screen.getByRole('alert')).toHaveTextContent(/from 1 to 18/);
  });

  test('do not open while the title is being edited', async () => {
    runtime.apiClient.setDelayMs(MINUTE_MS / 2);
    await pressButton(/^Choose chapters/);
    await fireEventAsync(screen.getByLabelText('Title'), 'focus');

    await act(() => jest.advanceTimersByTimeAsync(MINUTE_MS));

    expect(screen.getByLabelText('Title')).toBeOnTheScreen();
  });

  test('can be left for later without a connection', async () => {
    runtime.apiClient.setOffline(true);

    await pressButton(/^Choose chapters/);

    expect(await screen.findByText(/generate now and choose them later/)).toBeOnTheScreen();
  });
});
