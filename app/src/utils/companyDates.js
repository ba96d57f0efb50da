import { parseISO } from 'date-fns/parseISO';
import { dayName } from './dates.js';

// These take the `clock` of `useCompanyClock`, so they agree with it whatever the device's zone.

export const companyDayName = (clock, date) => dayName(date, parseISO(clock.today));

export const companyDayAndTime = (clock, instant) =>
    `${companyDayName(clock, clock.dateOf(instant))}, ${clock.timeOf(instant)}`;

export const WEEKDAYS = [
    'Monday',
    'Tuesday',
    'Wednesday',
    'Thursday',
    'Friday',
    'Saturday',
    'Sunday',
];
