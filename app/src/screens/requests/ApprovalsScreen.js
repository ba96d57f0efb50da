import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { awaitsDecisionBy } from '../../../../domain/requests.js';
import { Touch } from '../../components/common/Touch.js';
import { DecisionButtons, DecisionSheet } from '../../components/requests/Decision.js';
import { RequestFacts } from '../../components/requests/RequestFacts.js';
import { AddButton } from '../../components/ui/AddButton.js';
import { Card } from '../../components/ui/Card.js';
import { Page } from '../../components/ui/Page.js';
import { Pills } from '../../components/ui/Pills.js';
import { RecordList } from '../../components/ui/RecordList.js';
import { Tabs } from '../../components/ui/Tabs.js';
import { useRecords } from '../../hooks/useRecords.js';
import { useSyncStatus } from '../../hooks/useSyncStatus.js';
import { useWorkspace } from '../../hooks/useWorkspace.js';

const LOOK = { icon: 'check-decagram-outline', tone: 'warning' };
const NOTHING_TO_APPROVE = {
    ...LOOK,
    title: 'Nothing to approve',
    text: 'Requests that need your decision will appear here.',
};
const SHOWN = [
    { value: 'waiting', label: 'Waiting for me' },
    { value: 'all', label: 'All' },
];

export const ApprovalsScreen = ({ navigation, route }) => {
    const { requests, userId } = useWorkspace();
    const isMine = route.params?.tab !== 'approve';
    const [shown, setShown] = useState('waiting');
    const [deciding, setDeciding] = useState(null);

    const all = useRecords(requests);
    const mine = all.filter((request) => request.requesterId === userId);
    const others = all.filter((request) => request.requesterId !== userId);
    const waiting = others.filter((request) => awaitsDecisionBy(request, userId));

    const create = { title: 'New request', onPress: () => navigation.navigate('RequestEdit') };
    const list = isMine
        ? {
              items: mine,
              placeholder: { ...LOOK, title: 'No requests yet – make one', action: create },
          }
        : {
              items: shown === 'all' ? others : waiting,
              placeholder: NOTHING_TO_APPROVE,
              header: others.length ? (
                  <Pills options={SHOWN} value={shown} onChange={setShown} />
              ) : undefined,
          };

    const renderRequest = (request) => (
        <Card flush>
            <Touch
                onPress={() => navigation.navigate('Request', { id: request.id })}
                style={styles.facts}
            >
                <RequestFacts request={request} brief />
            </Touch>
            <DecisionButtons request={request} onChoose={setDeciding} style={styles.buttons} />
        </Card>
    );

    return (
        <Page title="Approvals">
            <Tabs
                options={[
                    { value: 'mine', label: 'My requests' },
                    { value: 'approve', label: 'To approve', count: waiting.length },
                ]}
                value={isMine ? 'mine' : 'approve'}
                onChange={(tab) => navigation.setParams({ tab })}
            />
            <RecordList cards {...list} {...useSyncStatus(requests)} renderItem={renderRequest} />
            {isMine && mine.length > 0 && <AddButton {...create} />}
            {deciding && <DecisionSheet {...deciding} onClose={() => setDeciding(null)} />}
        </Page>
    );
};

const styles = StyleSheet.create({
    facts: { padding: 14 },
    buttons: { paddingHorizontal: 14, paddingBottom: 14 },
});
