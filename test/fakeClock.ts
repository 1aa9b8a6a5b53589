import type { Clock } from '../services/types';

/** Reads `Date.now()`, which fake timers control, in a selectable IANA time zone. */
export class FakeClock implements Clock {
  timeZone: string;
  uses24HourFormat = true;

  constructor(timeZone = 'UTC') {
    this.timeZone = timeZone;
  }

  getNow() {
    return Date.now();
  }

  getUtcOffsetMinutes(instant: number) {
    const text = new Date(instant).toLocaleString('en-US', {
      timeZone: this.timeZone,
      timeZoneName: 'longOffset',
    });
    const [, sign, hours, minutes] = /GMT([+-])(\d\d):(\d\d)/.exec(text) ?? [];
    return sign
      ? (sign === '-' ? -1 : 1) * (Number(hours) * 60 + Number(minutes))
      : 0;
  }

  is24HourFormat() {
    return this.uses24HourFormat;
  }
}
