import { calendarDate } from '../../../../domain/companyTime.js';
import { AttendanceMonth } from '../../components/attendance/AttendanceMonth.js';
import { Page } from '../../components/ui/Page.js';
import { usePerson } from '../../hooks/usePeople.js';
import { nameOf } from '../../utils/wording.js';

export const ColleagueAttendanceScreen = ({ route: { params } }) => (
    <Page scroll title={nameOf(usePerson(params.id))} subtitle="Attendance">
        <AttendanceMonth
            key={params.date}
            userId={params.id}
            initialDate={calendarDate().safeParse(params.date).data}
        />
    </Page>
);
