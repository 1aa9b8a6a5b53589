import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  /**
   * Returns the offset of the device's current time zone at `epochMilliseconds`,
   * in minutes east of UTC. Hermes caches the time zone at launch, so `Date`
   * returns a stale offset after travel.
   */
  getUtcOffsetMinutes(epochMilliseconds: number): number;
  is24HourFormat(): boolean;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeDeviceTime');
