import snapshot from '../test/fixtures/widget-snapshot.json';
import { createWidgetBridge } from './widgetBridge';

test('passes the snapshot to the native module as JSON', async () => {
  const writeSnapshot = jest.fn();

  await createWidgetBridge({ writeSnapshot }).writeSnapshot(snapshot);

  expect(JSON.parse(writeSnapshot.mock.lastCall[0])).toEqual(snapshot);
});
