import { useState } from 'react';
import { SourceSheet } from '../../components/files/SourceSheet.js';
import { PasswordSheet, PhoneSheet } from '../../components/people/ProfileSheets.js';
import { ProfileTop } from '../../components/people/ProfileTop.js';
import { CountBadge } from '../../components/ui/Badges.js';
import { Card } from '../../components/ui/Card.js';
import { confirm } from '../../components/ui/confirm.js';
import { Group } from '../../components/ui/Group.js';
import { Page } from '../../components/ui/Page.js';
import { Row } from '../../components/ui/Row.js';
import { useAction } from '../../hooks/useAction.js';
import { useMe } from '../../hooks/usePeople.js';
import { useUnsent } from '../../hooks/useUnsent.js';
import { useClient, useWorkspace } from '../../hooks/useWorkspace.js';
import { counted } from '../../utils/wording.js';

export const ProfileScreen = ({ navigation }) => {
    const client = useClient();
    const { people } = useWorkspace();
    const unsent = useUnsent().length;
    const me = useMe();
    const [sheet, setSheet] = useState(null);
    const closeSheet = () => setSheet(null);
    const opens = (screen) => ({ chevron: true, onPress: () => navigation.navigate(screen) });
    const [changePicture, savingPicture] = useAction(people.changePicture);

    const [signOut] = useAction(async () => {
        const loss = unsent ? `${counted(unsent, 'unsent item')} will be lost. ` : '';
        const text = `${loss}Drafts and downloaded files are removed from this device.`;
        if (await confirm({ title: 'Sign out?', text, action: 'Sign out', danger: true }))
            await client.signOut();
    });

    return (
        <Page scroll title="Profile">
            <ProfileTop person={me} />
            <Card flush>
                <Row
                    icon="account-multiple"
                    title="Directory"
                    detail={
                        me.role === 'admin'
                            ? 'Find colleagues and issue accounts'
                            : 'Find a colleague'
                    }
                    {...opens('Directory')}
                />
            </Card>
            <Group title="You">
                <Row
                    icon="camera"
                    tone="violet"
                    title="Picture"
                    detail={savingPicture ? 'Saving…' : undefined}
                    chevron
                    onPress={() => setSheet('picture')}
                />
                <Row
                    icon="phone"
                    tone="success"
                    title="Phone"
                    detail={me.phone || 'Not given'}
                    chevron
                    onPress={() => setSheet('phone')}
                />
                <Row icon="draw" tone="blue" title="Saved signature" {...opens('SavedSignature')} />
                <Row
                    icon="lock"
                    tone="warning"
                    title="Change password"
                    chevron
                    onPress={() => setSheet('password')}
                />
            </Group>
            <Group title="The app">
                <Row
                    icon="bell"
                    tone="warning"
                    title="Notifications"
                    {...opens('NotificationSettings')}
                />
                <Row
                    icon="download"
                    tone="cyan"
                    title="Offline storage"
                    {...opens('OfflineStorage')}
                />
                <Row
                    icon="tray-arrow-up"
                    tone="violet"
                    title="Unsent items"
                    trailing={<CountBadge quiet count={unsent} />}
                    {...opens('Outbox')}
                />
                <Row
                    icon="cellphone-link"
                    tone="blue"
                    title="Signed-in devices"
                    {...opens('Devices')}
                />
            </Group>
            {me.role === 'admin' && (
                <Group title="Company">
                    <Row
                        icon="map-marker-radius"
                        tone="success"
                        title="Sites"
                        {...opens('Sites')}
                    />
                    <Row icon="cog" title="Company settings" {...opens('CompanySettings')} />
                    <Row
                        icon="harddisk"
                        tone="cyan"
                        title="Company storage"
                        {...opens('CompanyStorage')}
                    />
                    <Row icon="history" tone="neutral" title="Audit log" {...opens('Audit')} />
                </Group>
            )}
            <Card flush>
                <Row icon="logout" danger title="Sign out" onPress={signOut} />
            </Card>

            {sheet === 'phone' && <PhoneSheet onClose={closeSheet} />}
            {sheet === 'password' && <PasswordSheet onClose={closeSheet} />}
            {sheet === 'picture' && (
                <SourceSheet
                    title="Your picture"
                    sources={['camera', 'gallery']}
                    facing="front"
                    scaleDown
                    extraActions={[
                        me.avatarId && {
                            title: 'Remove picture',
                            icon: 'delete-outline',
                            danger: true,
                            onPress: () => changePicture(null),
                        },
                    ].filter(Boolean)}
                    onPicked={([picked]) => changePicture(picked)}
                    onClose={closeSheet}
                />
            )}
        </Page>
    );
};
