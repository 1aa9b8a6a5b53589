import type { Spec as DeviceTimeModule } from '../specs/NativeDeviceTime';
import type { Clock } from './types';

export function createClock(deviceTime: DeviceTimeModule): Clock {
  return {
    getNow: () => Date.now(),
    getUtcOffsetMinutes: instant => deviceTime.getUtcOffsetMinutes(instant),
    is24HourFormat: () => deviceTime.is24HourFormat(),
  };
}
