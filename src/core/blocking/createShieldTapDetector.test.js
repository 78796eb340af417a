import { createBlockedRuntime } from '../../../test/blockingHelpers';

test('reports a tap made while the app was suspended during a reconciliation', async () => {
  const { blocking, database, deviceActivityLibrary } = await createBlockedRuntime();
  const onTap = jest.fn();
  blocking.subscribeToShieldTaps(onTap);
  const { runRead } = database;
  jest.spyOn(database, 'runRead').mockImplementationOnce((read) => {
    deviceActivityLibrary.pressShieldButton('primary');
    return runRead(read);
  });
  await blocking.reconcileShield();

  await blocking.reconcileShield();

  expect(onTap).toHaveBeenCalledTimes(1);
});
