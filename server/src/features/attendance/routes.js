import { z } from 'zod';
import { punch } from '../../../../domain/attendance.js';
import { calendarDate } from '../../../../domain/companyTime.js';
import { id, pageQuery } from '../../../../domain/fields.js';
import { checkIn, checkOut } from './punch.js';
import { listMonth, listTeamDay } from './records.js';

const monthQuery = z.object({
    month: z
        .string()
        .regex(/^2\d{3}-(0[1-9]|1[0-2])$/, 'Name the month like 2027-01')
        .optional(),
    userId: id.optional(),
});
const dayQuery = pageQuery.extend({
    date: calendarDate('Name the date like 2027-01-31').optional(),
});

export function routes(app, context) {
    app.get(
        '/attendance',
        { schema: { summary: "A month of one person's attendance", querystring: monthQuery } },
        ({ actor, query }) => listMonth(context, actor, query),
    );
    app.get(
        '/attendance/team',
        { schema: { summary: "One day of the caller's team", querystring: dayQuery } },
        ({ actor, query }) => listTeamDay(context, actor, query),
    );
    app.post(
        '/attendance/check-in',
        { schema: { summary: 'Check in', body: punch } },
        ({ actor, body }) => checkIn(context, actor, body),
    );
    app.post(
        '/attendance/check-out',
        { schema: { summary: 'Check out', body: punch } },
        ({ actor, body }) => checkOut(context, actor, body),
    );
}
