import type { Spec as WidgetBridgeModule } from '../specs/NativeWidgetBridge';
import type { WidgetBridge } from './types';

export function createWidgetBridge(
  nativeBridge: WidgetBridgeModule,
): WidgetBridge {
  return {
    writeSnapshot: snapshot =>
      nativeBridge.writeSnapshot(JSON.stringify(snapshot)),
  };
}
