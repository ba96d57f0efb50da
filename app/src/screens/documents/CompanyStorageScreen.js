import { Type } from '../../components/common/Type.js';
import { Meter } from '../../components/files/Meter.js';
import { PersonRow } from '../../components/people/PeopleList.js';
import { Card } from '../../components/ui/Card.js';
import { Group } from '../../components/ui/Group.js';
import { Notice } from '../../components/ui/Notice.js';
import { Page } from '../../components/ui/Page.js';
import { NotLoaded, Placeholder } from '../../components/ui/Placeholder.js';
import { RecordList } from '../../components/ui/RecordList.js';
import { Row } from '../../components/ui/Row.js';
import { useDocumentReply } from '../../hooks/useDocumentReads.js';
import { usePeopleById } from '../../hooks/usePeople.js';
import { byteSize, dotted } from '../../utils/wording.js';

const NEARLY_FULL = 0.9;
const PURPOSES = {
    document: { title: 'Documents', icon: 'folder', tone: 'warning' },
    chat: { title: 'Chat attachments', icon: 'chat', tone: 'primary' },
    request: { title: 'Request attachments', icon: 'check-decagram', tone: 'success' },
    post: { title: 'News pictures', icon: 'bullhorn', tone: 'cyan' },
    selfie: { title: 'Check-in photos', icon: 'camera', tone: 'blue' },
    avatar: { title: 'Profile pictures', icon: 'account', tone: 'violet' },
    signature: { title: 'Signatures', icon: 'draw', tone: 'neutral' },
    signing: { title: 'Partly signed copies', icon: 'draw', tone: 'neutral' },
};

const Size = ({ bytes }) => <Type variant="label">{byteSize(bytes)}</Type>;

const Totals = ({ usedBytes, quotaBytes, freeDiskBytes, byPurpose, byPerson }) => (
    <>
        <Card>
            <Type variant="display">{byteSize(usedBytes)}</Type>
            {quotaBytes !== null && (
                <Meter label="Quota used" done={usedBytes} total={quotaBytes} />
            )}
            <Type muted>
                {dotted(
                    quotaBytes === null ? 'used, with no quota' : `used of ${byteSize(quotaBytes)}`,
                    freeDiskBytes !== null && `${byteSize(freeDiskBytes)} free on the server`,
                )}
            </Type>
            {quotaBytes !== null && usedBytes >= quotaBytes * NEARLY_FULL && (
                <Notice
                    tone="warning"
                    text="Uploads are refused at the quota. Ask people to empty their trash, or whoever runs the server to raise it."
                />
            )}
        </Card>
        {usedBytes > 0 && (
            <Group title="By kind">
                {Object.keys(PURPOSES)
                    .filter((purpose) => byPurpose[purpose])
                    .map((purpose) => (
                        <Row
                            key={purpose}
                            {...PURPOSES[purpose]}
                            trailing={<Size bytes={byPurpose[purpose]} />}
                        />
                    ))}
            </Group>
        )}
        {byPerson.length > 0 && (
            <Type variant="section" role="heading">
                By person
            </Type>
        )}
    </>
);

export const CompanyStorageScreen = ({ navigation }) => {
    const people = usePeopleById();
    const { reply: storage, failure, retry } = useDocumentReply('/storage');

    function renderShare({ userId, bytes }) {
        const hasLeft = people[userId]?.active === false;
        const handOver = {
            chevron: true,
            detail: 'Hand over their documents',
            onPress: () => navigation.navigate('HandOver', { id: userId }),
        };
        return (
            <PersonRow
                person={people[userId]}
                trailing={<Size bytes={bytes} />}
                {...(hasLeft && handOver)}
            />
        );
    }

    return (
        <Page title="Company storage">
            {!storage && <NotLoaded failure={failure} onRetry={retry} />}
            {storage && !storage.byPerson && (
                <Placeholder icon="lock-outline" tone="neutral" title="Only admins see this" />
            )}
            {storage?.byPerson && (
                <RecordList
                    items={storage.byPerson}
                    keyExtractor={({ userId }) => `${userId}`}
                    header={<Totals {...storage} />}
                    onReload={retry}
                    renderItem={renderShare}
                />
            )}
        </Page>
    );
};
