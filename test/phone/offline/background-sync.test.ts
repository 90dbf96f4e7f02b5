import { startBackgroundSync } from '@parish/phone/src/data/background-sync';
import { guestsPhone } from '../support/phone';

function syncsAfterReports(reports: boolean[], { isBehind }) {
  const { network } = guestsPhone();
  const sync = jest.fn();
  const stop = startBackgroundSync(network, { sync, isBehind: () => isBehind });
  sync.mockClear();

  for (const isConnected of reports) network.setConnected(isConnected);
  stop();

  return sync.mock.calls.length;
}

test('a network that returns starts one sync, however often it is reported', () => {
  expect(syncsAfterReports([false, true, true, true], { isBehind: false })).toBe(1);
});

test('work that is behind is tried again on passing from one network to another', () => {
  expect(syncsAfterReports([true], { isBehind: true })).toBe(1);
});
