import { Linking } from 'react-native';
import { ActionButton } from '../../components/common/ActionButton.js';
import { AccountControls } from '../../components/people/AccountControls.js';
import { MissingPerson } from '../../components/people/MissingPerson.js';
import { ProfileTop } from '../../components/people/ProfileTop.js';
import { Group } from '../../components/ui/Group.js';
import { Page } from '../../components/ui/Page.js';
import { Row } from '../../components/ui/Row.js';
import { useAction } from '../../hooks/useAction.js';
import { useOpenDirectChat } from '../../hooks/useOpenDirectChat.js';
import { useMe, usePerson } from '../../hooks/usePeople.js';
import { dialLink } from '../../utils/dialling.js';
import { nameOf } from '../../utils/wording.js';

export const ColleagueScreen = ({ navigation, route }) => {
    const me = useMe();
    const person = usePerson(route.params.id);
    const manager = usePerson(person?.managerId);
    const [openLink] = useAction((url) => Linking.openURL(url));
    const message = useOpenDirectChat();
    if (!person) return <MissingPerson />;

    const { phone, email } = person;
    const dial = () => openLink(dialLink(phone));
    const write = () => openLink(`mailto:${email.split('@').map(encodeURIComponent).join('@')}`);
    return (
        <Page scroll title="Colleague">
            <ProfileTop person={person} />
            {person.active && person.id !== me.id && (
                <ActionButton title="Message" icon="chat" onPress={() => message(person.id)} />
            )}
            <Group title="Details">
                <Row
                    icon="phone"
                    tone="success"
                    title="Phone"
                    detail={phone || 'Not given'}
                    onPress={phone ? dial : undefined}
                />
                <Row
                    icon="email"
                    tone="blue"
                    title="Email"
                    detail={email || 'Not given'}
                    onPress={email ? write : undefined}
                />
                {manager && (
                    <Row
                        icon="account-tie"
                        tone="violet"
                        title="Manager"
                        detail={nameOf(manager)}
                        chevron
                        onPress={() => navigation.push('Colleague', { id: manager.id })}
                    />
                )}
            </Group>
            {me.role === 'admin' && <AccountControls person={person} />}
        </Page>
    );
};
