import { useStore } from 'zustand';
import { PUSH_TYPES } from '../../../../domain/notifications.js';
import { Type } from '../../components/common/Type.js';
import { QuietTime } from '../../components/notifications/QuietTime.js';
import { ThisDevice } from '../../components/notifications/ThisDevice.js';
import { Group } from '../../components/ui/Group.js';
import { Page } from '../../components/ui/Page.js';
import { NotLoaded } from '../../components/ui/Placeholder.js';
import { SwitchRow } from '../../components/ui/Row.js';
import { toast } from '../../components/ui/toast.js';
import { useSyncStatus } from '../../hooks/useSyncStatus.js';
import { useWorkspace } from '../../hooks/useWorkspace.js';
import { PUSH_WORDS } from '../../stores/notifications/wording.js';

const LOOKS = {
    message: { icon: 'chat', tone: 'primary' },
    call: { icon: 'phone', tone: 'success' },
    task_assigned: { icon: 'check-circle', tone: 'violet' },
    approval_needed: { icon: 'check-decagram', tone: 'warning' },
    request_decided: { icon: 'gavel', tone: 'blue' },
    signature_needed: { icon: 'signature-freehand', tone: 'cyan' },
};

const Choices = ({ settings, onChange }) => {
    const typeRow = (type) => (
        <SwitchRow
            key={type}
            {...LOOKS[type]}
            title={PUSH_WORDS[type].name}
            value={settings.types[type]}
            onChange={(on) => onChange({ types: { [type]: on } })}
        />
    );
    return (
        <>
            <Group title="Notify me about">
                {typeRow('message')}
                <SwitchRow
                    icon="at"
                    title="Mentions only"
                    detail="In groups. Direct messages still notify."
                    disabled={!settings.types.message}
                    value={settings.mentionsOnly}
                    onChange={(mentionsOnly) => onChange({ mentionsOnly })}
                />
                {PUSH_TYPES.filter((type) => type !== 'message').map(typeRow)}
            </Group>
            <QuietTime settings={settings} onChange={onChange} />
            <Type variant="detail" muted center>
                These choices apply to all your devices.
            </Type>
        </>
    );
};

export const NotificationSettingsScreen = () => {
    const { notifications } = useWorkspace();
    const settings = useStore(notifications, (state) => state.settings);
    const { loading, failure, onReload } = useSyncStatus(notifications);
    const change = (changes) => notifications.change(changes).catch(toast.error);

    return (
        <Page title="Notifications" scroll>
            <ThisDevice />
            {(loading || failure) && <NotLoaded failure={failure} onRetry={onReload} />}
            {settings && <Choices settings={settings} onChange={change} />}
        </Page>
    );
};
