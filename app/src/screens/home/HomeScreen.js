import { totalHours } from '../../../../domain/attendance.js';
import { awaitsDecisionBy } from '../../../../domain/requests.js';
import { isOpen } from '../../../../domain/tasks.js';
import { hoursText } from '../../components/attendance/looks.js';
import { TodayCard } from '../../components/attendance/TodayCard.js';
import { CountTile } from '../../components/ui/CountTile.js';
import { Group } from '../../components/ui/Group.js';
import { Line } from '../../components/ui/Line.js';
import { Page } from '../../components/ui/Page.js';
import { NotLoaded } from '../../components/ui/Placeholder.js';
import { Row } from '../../components/ui/Row.js';
import { useAttendanceMonth } from '../../hooks/useAttendance.js';
import { useChatBadge } from '../../hooks/useChat.js';
import { useCompanyClock } from '../../hooks/useCompany.js';
import { useMe } from '../../hooks/usePeople.js';
import { useRecords } from '../../hooks/useRecords.js';
import { useSignatureCount } from '../../hooks/useSigning.js';
import { useSyncStatus } from '../../hooks/useSyncStatus.js';
import { useTasks } from '../../hooks/useTasks.js';
import { useWorkspace } from '../../hooks/useWorkspace.js';
import { dayName } from '../../utils/dates.js';
import { counted, dotted } from '../../utils/wording.js';

const NEWEST_POSTS = 3;

function greeting(now, { fullName }) {
    const hour = new Date(now).getHours();
    const partOfDay = hour < 12 ? 'morning' : hour < 18 ? 'afternoon' : 'evening';
    // A word that ends in a point is a title or an initial.
    const name = fullName.split(/\s+/).find((word) => !word.endsWith('.')) ?? fullName;
    return `Good ${partOfDay}, ${name}`;
}

const Counts = ({ navigate }) => {
    const { requests, userId } = useWorkspace();
    const toApprove = useRecords(requests).filter((request) => awaitsDecisionBy(request, userId));

    return (
        <Line>
            <CountTile
                label="Unread"
                icon="chat"
                tone="primary"
                count={useChatBadge()}
                onPress={() => navigate('Chats')}
            />
            <CountTile
                label="Open tasks"
                icon="check-circle"
                tone="violet"
                count={useTasks('mine').filter(isOpen).length}
                onPress={() => navigate('Tasks', { showMine: true })}
            />
            <CountTile
                label="To approve"
                icon="check-decagram"
                tone="warning"
                count={toApprove.length}
                onPress={() => navigate('Approvals', { tab: 'approve' })}
            />
            <CountTile
                label="To sign"
                icon="signature-freehand"
                tone="success"
                count={useSignatureCount()}
                onPress={() => navigate('Signatures')}
            />
        </Line>
    );
};

const LatestNews = ({ navigate }) => {
    const { news } = useWorkspace();
    const posts = useRecords(news).slice(0, NEWEST_POSTS);
    const look = { icon: 'bullhorn', tone: 'cyan', chevron: true };

    return (
        <Group title="Latest news" icon="newspaper-variant" tone="cyan">
            {!posts.length && (
                <Row
                    {...look}
                    title="No news yet"
                    detail="Announcements will appear here"
                    onPress={() => navigate('News')}
                />
            )}
            {posts.map(({ id, title, publishedAt, likeUserIds, commentCount }) => (
                <Row
                    key={id}
                    {...look}
                    title={title}
                    detail={dotted(
                        dayName(publishedAt),
                        likeUserIds.length && counted(likeUserIds.length, 'like'),
                        commentCount && counted(commentCount, 'comment'),
                    )}
                    onPress={() => navigate('Post', { id })}
                />
            ))}
        </Group>
    );
};

const Work = ({ navigate, today }) => {
    const { requests, userId } = useWorkspace();
    const { records } = useAttendanceMonth(userId, today.slice(0, 7));
    const pending = useRecords(requests).filter(
        ({ requesterId, status }) => requesterId === userId && status === 'pending',
    ).length;

    return (
        <Group title="Work" icon="briefcase">
            <Row
                icon="clock-outline"
                title="Attendance"
                detail={`${hoursText(totalHours(records))} this month`}
                chevron
                onPress={() => navigate('Attendance')}
            />
            <Row
                icon="check-decagram-outline"
                tone="warning"
                title="Approvals"
                detail={
                    pending
                        ? `${counted(pending, 'request')} of yours pending`
                        : 'Leave, expenses and overtime'
                }
                chevron
                onPress={() => navigate('Approvals', { tab: 'mine' })}
            />
            <Row
                icon="account-multiple-outline"
                tone="blue"
                title="Directory"
                detail="Find a colleague"
                chevron
                onPress={() => navigate('Directory')}
            />
        </Group>
    );
};

export const HomeScreen = ({ navigation: { navigate } }) => {
    const { now, today } = useCompanyClock();
    const me = useMe();
    // Until the first sync, every count would be a false zero.
    const { loading, failure, onReload } = useSyncStatus(useWorkspace().news);
    const search = { icon: 'magnify', label: 'Search', onPress: () => navigate('Search') };

    return (
        <Page scroll title="Home" actions={[search]}>
            {loading || failure ? (
                <NotLoaded failure={failure} onRetry={onReload} />
            ) : (
                <>
                    <TodayCard title={greeting(now, me)} onPress={() => navigate('Attendance')} />
                    <Counts navigate={navigate} />
                    <LatestNews navigate={navigate} />
                    <Work navigate={navigate} today={today} />
                </>
            )}
        </Page>
    );
};
