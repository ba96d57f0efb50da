import { useMemo } from 'react';
import { isTurnOf } from '../../../../domain/signing.js';
import { progressOf, standingOf } from '../../components/signing/wording.js';
import { StatusBadge } from '../../components/ui/Badges.js';
import { Page } from '../../components/ui/Page.js';
import { RecordList } from '../../components/ui/RecordList.js';
import { Row } from '../../components/ui/Row.js';
import { useRecords } from '../../hooks/useRecords.js';
import { useSyncStatus } from '../../hooks/useSyncStatus.js';
import { useWorkspace } from '../../hooks/useWorkspace.js';
import { dayName } from '../../utils/dates.js';
import { dotted } from '../../utils/wording.js';

export const SignaturesScreen = ({ navigation }) => {
    const { signing, userId } = useWorkspace();
    const flows = useRecords(signing);
    const dueFirst = useMemo(
        () =>
            [true, false].flatMap((isDue) =>
                flows.filter((flow) => isTurnOf(flow, userId) === isDue),
            ),
        [flows, userId],
    );

    const renderFlow = (flow) => (
        <Row
            icon="file-sign"
            tone="success"
            title={flow.fileName}
            detail={dotted(progressOf(flow), dayName(flow.createdAt))}
            trailing={<StatusBadge {...standingOf(flow, userId)} />}
            onPress={() => navigation.navigate('Sign', { id: flow.id })}
        />
    );

    return (
        <Page title="Signatures">
            <RecordList
                items={dueFirst}
                renderItem={renderFlow}
                {...useSyncStatus(signing)}
                placeholder={{
                    icon: 'file-sign',
                    tone: 'success',
                    title: 'Nothing to sign',
                    text: "To ask for signatures, open a PDF's menu in Documents.",
                }}
            />
        </Page>
    );
};
