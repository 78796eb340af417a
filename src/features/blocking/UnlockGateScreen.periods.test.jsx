import { act, screen } from '@testing-library/react-native';

import { createBlockedRuntime, createPeriod, shiftClock } from '../../../test/blockingHelpers';
import { advanceScreenTimers, renderApp } from '../../../test/renderApp';
import { SECOND_MS } from '../../platform/time/timeUnits';

describe('with a period from 12:08', () => {
  const settings = {
    lockPeriods: [createPeriod('12:08', '15:00', { kind: 'classes', name: 'Classes' })],
  };

  let runtime;

  beforeEach(async () => {
    jest.useFakeTimers({ now: new Date(2027, 2, 10, 12, 0, 30) });
    runtime = await createBlockedRuntime({
      balanceMinutes: 10,
      courses: [{ items: [{}] }],
      settings,
    });
    runtime.linking.emitUrl('unlatch://unlock');
    await renderApp(runtime);
  });

  test('offers the shortened unlock and says why', async () => {
    expect(await screen.findByRole('button', { name: 'Unlock for 7 min' })).toBeOnTheScreen();
    expect(screen.getByText('Classes at 12:08')).toBeOnTheScreen();
  });

  test('offers no unlock in the last minute before it', async () => {
    shiftClock(7);
    await advanceScreenTimers(SECOND_MS);

    expect(await screen.findByText(/too short for an unlock/)).toBeOnTheScreen();
  });

  test('offers only studying once it starts', async () => {
    shiftClock(8);
    await act(() => runtime.blocking.reconcileShield());

    expect(await screen.findByRole('heading', { name: 'Classes until 15:00' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Study anyway' })).toBeOnTheScreen();
  });
});
