import { useMemo } from 'react';
import { shiftDate } from '../../../domain/companyTime.js';
import { daysWithQueuedPunches, openShiftIn, PUNCH } from '../stores/work/attendance.js';
import { useCompanyClock } from './useCompany.js';
import { usePagedList } from './usePagedList.js';
import { useQueued, useRecords } from './useRecords.js';
import { useSyncStatus } from './useSyncStatus.js';
import { useWorkspace } from './useWorkspace.js';

const DAYS_HELD = 365;

function useOwnDays({ dateOf }) {
    const workspace = useWorkspace();
    const records = useRecords(workspace.attendance);
    const sites = useRecords(workspace.sites);
    const queued = useQueued(PUNCH);
    return useMemo(
        () => daysWithQueuedPunches(records, queued, { sites, dateOf }),
        [records, queued, sites, dateOf],
    );
}

/** The `record` that matters now (today's, or last night's open shift) and the `punches` due. */
export function useToday() {
    const clock = useCompanyClock();
    const days = useOwnDays(clock);
    const shift = openShiftIn(days, clock.now, clock.today);
    const punches = [shift && 'checkOut', !days[clock.today]?.checkInAt && 'checkIn'];
    return { record: shift ?? days[clock.today], punches: punches.filter(Boolean) };
}

/** A person's `records` of a month: from the device if they are one's own and recent. */
export function useAttendanceMonth(userId, month) {
    const workspace = useWorkspace();
    const clock = useCompanyClock();
    const isHeld = userId === workspace.userId && month > shiftDate(clock.today, -DAYS_HELD);

    const ownDays = useOwnDays(clock);
    const synced = useSyncStatus(workspace.attendance);
    const { items, ...fetched } = usePagedList(isHeld ? null : '/attendance', { userId, month });
    if (!isHeld) return { ...fetched, records: items };
    return { ...synced, records: Object.values(ownDays).filter((r) => r.date.startsWith(month)) };
}
