import { RoundButton } from '../../components/common/RoundButton.js';
import { StatusBadge } from '../../components/ui/Badges.js';
import { confirm } from '../../components/ui/confirm.js';
import { Page } from '../../components/ui/Page.js';
import { RecordList } from '../../components/ui/RecordList.js';
import { Row } from '../../components/ui/Row.js';
import { useAction } from '../../hooks/useAction.js';
import { usePagedList } from '../../hooks/usePagedList.js';
import { useWorkspace } from '../../hooks/useWorkspace.js';
import { dayAndTime } from '../../utils/dates.js';

export const DevicesScreen = () => {
    const { people } = useWorkspace();
    const sessions = usePagedList('/auth/sessions');
    const [signOut] = useAction(async ({ id, deviceName }) => {
        if (
            !(await confirm({ title: `Sign out ${deviceName}?`, action: 'Sign out', danger: true }))
        )
            return;
        await people.signOutDevice(id);
        await sessions.onReload();
    });

    const renderDevice = (session) => (
        <Row
            icon="cellphone-link"
            tone="blue"
            title={session.deviceName}
            detail={
                session.current ? 'In use now' : `Last used: ${dayAndTime(session.refreshedAt)}`
            }
            trailing={session.current && <StatusBadge tone="success" text="This one" />}
            control={
                !session.current && (
                    <RoundButton
                        kind="plain"
                        icon="logout"
                        label={`Sign out ${session.deviceName}`}
                        onPress={() => signOut(session)}
                    />
                )
            }
        />
    );

    return (
        <Page title="Signed-in devices">
            <RecordList {...sessions} renderItem={renderDevice} />
        </Page>
    );
};
