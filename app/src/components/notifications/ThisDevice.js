import { useEffect, useState } from 'react';
import { useAction } from '../../hooks/useAction.js';
import { useWorkspace } from '../../hooks/useWorkspace.js';
import { TEST_PUSH } from '../../stores/notifications/wording.js';
import { openSettings } from '../files/openSettings.js';
import { Card } from '../ui/Card.js';
import { Row } from '../ui/Row.js';

/** Whether the system lets this app show notifications, and what to do about it. */
export const ThisDevice = () => {
    const { platform, push } = useWorkspace();
    const { permissions, presence } = platform;
    const [allowed, setAllowed] = useState(true);

    useEffect(() => {
        const check = () => permissions.check('notifications').then(setAllowed);
        check();
        return presence.onForegroundChange(check);
    }, [permissions, presence]);

    const [allow] = useAction(async () => {
        if (await permissions.request('notifications')) setAllowed(true);
        else await openSettings();
    });

    return (
        <Card flush>
            {allowed ? (
                <Row
                    icon="bell-check-outline"
                    tone="success"
                    title="Allowed on this device"
                    detail="Tap to show a test notification"
                    onPress={() => push.fire(TEST_PUSH)}
                />
            ) : (
                <Row
                    icon="bell-off-outline"
                    tone="warning"
                    title="Off on this device"
                    detail="Tap to allow notifications"
                    chevron
                    onPress={allow}
                />
            )}
        </Card>
    );
};
