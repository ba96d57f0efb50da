import { addMonths } from 'date-fns/addMonths';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';
import { dayState, totalHours } from '../../../../domain/attendance.js';
import { useAttendanceMonth } from '../../hooks/useAttendance.js';
import { useCompany, useCompanyClock } from '../../hooks/useCompany.js';
import { usePerson } from '../../hooks/usePeople.js';
import { Spinner } from '../common/Spinner.js';
import { Card } from '../ui/Card.js';
import { Fact } from '../ui/Fact.js';
import { FailurePlaceholder } from '../ui/Placeholder.js';
import { DayDetails } from './DayDetails.js';
import { hoursText } from './looks.js';
import { MonthGrid } from './MonthGrid.js';
import { Stepper } from './Stepper.js';

/** One person's calendar with its total, and the day that is chosen in it. */
export const AttendanceMonth = ({ userId, initialDate }) => {
    const [clock, company, person] = [useCompanyClock(), useCompany(), usePerson(userId)];
    const [picked, setPicked] = useState(initialDate);
    const date = picked ?? clock.today;
    const month = date.slice(0, 7);
    const { records, loading, failure, onReload } = useAttendanceMonth(userId, month);
    const isReady = Boolean(company && person) && !loading && !failure;

    function describe(day) {
        const record = records.find((held) => held.date === day);
        const state = dayState(record, day, {
            today: clock.today,
            workingDays: company.workingDays,
            issuedOn: clock.dateOf(person.createdAt),
        });
        return { record, state, flagged: record?.outsideSite };
    }

    return (
        <>
            <Card>
                <Stepper
                    title={format(parseISO(date), 'MMMM yyyy')}
                    unit="month"
                    onStep={(step) =>
                        setPicked(format(addMonths(parseISO(date), step), 'yyyy-MM-dd'))
                    }
                />
                {failure && <FailurePlaceholder failure={failure} onRetry={onReload} />}
                {!failure && !isReady && <Spinner />}
                {isReady && (
                    <>
                        <MonthGrid
                            month={month}
                            today={clock.today}
                            chosen={date}
                            describe={describe}
                            onChoose={setPicked}
                        />
                        <Fact label="Total this month" value={hoursText(totalHours(records))} />
                    </>
                )}
            </Card>
            {isReady && <DayDetails date={date} {...describe(date)} clock={clock} />}
        </>
    );
};
