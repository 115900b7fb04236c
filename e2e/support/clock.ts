import moment from 'moment-timezone';

const AFTERNOON_HOUR = 13;

/** Dates and times in a company's timezone. `dayOffset` counts days from today. */
export interface Clock {
  timezone: string;
  /** Returns YYYY-MM-DD. */
  getDate: (dayOffset?: number) => string;
  /** Returns the ISO 8601 timestamp of `clockTime` (HH:mm). */
  getInstant: (clockTime: string, dayOffset?: number) => string;
}

export function createClock(timezone: string): Clock {
  const getDate = (dayOffset = 0) =>
    moment.tz(timezone).add(dayOffset, 'days').format('YYYY-MM-DD');
  return {
    timezone,
    getDate,
    getInstant: (clockTime, dayOffset) =>
      moment.tz(`${getDate(dayOffset)} ${clockTime}`, timezone).format(),
  };
}

/** Returns the timezone in which it is now between 13:00 and 13:59, so that no test fakes the time. */
export function findAfternoonTimezone(): string {
  // The sign in an Etc/GMT name is the opposite of its UTC offset.
  const hoursBehindUtc = new Date().getUTCHours() - AFTERNOON_HOUR;
  return `Etc/GMT${hoursBehindUtc < 0 ? '' : '+'}${hoursBehindUtc}`;
}
