import { useState } from 'react';
import { useStore } from 'zustand';
import { AttendanceMonth } from '../../components/attendance/AttendanceMonth.js';
import { TeamDay } from '../../components/attendance/TeamDay.js';
import { TodayCard } from '../../components/attendance/TodayCard.js';
import { NotSentBanner } from '../../components/ui/ConnectionBanner.js';
import { Page, ScrollingColumn } from '../../components/ui/Page.js';
import { Tabs } from '../../components/ui/Tabs.js';
import { useTeam } from '../../hooks/useTeam.js';
import { useWorkspace } from '../../hooks/useWorkspace.js';

const VIEWS = [
    { value: 'mine', label: 'My month' },
    { value: 'team', label: 'Team' },
];

export const AttendanceScreen = () => {
    const { attendance, userId } = useWorkspace();
    const isLoaded = useStore(attendance, ({ loaded }) => loaded);
    const hasTeam = useTeam().size > 0;
    const [view, setView] = useState('mine');

    return (
        <Page title="Attendance">
            <NotSentBanner />
            {hasTeam && <Tabs options={VIEWS} value={view} onChange={setView} />}
            {hasTeam && view === 'team' ? (
                <TeamDay />
            ) : (
                <ScrollingColumn>
                    {isLoaded && <TodayCard title="Today" />}
                    <AttendanceMonth userId={userId} />
                </ScrollingColumn>
            )}
        </Page>
    );
};
