import { StyleSheet, View } from 'react-native';
import { ActionButton } from '../../components/common/ActionButton.js';
import { Type } from '../../components/common/Type.js';
import { TransferRow } from '../../components/files/TransferRow.js';
import { StatusBadge } from '../../components/ui/Badges.js';
import { Card } from '../../components/ui/Card.js';
import { confirm } from '../../components/ui/confirm.js';
import { Page } from '../../components/ui/Page.js';
import { RecordList } from '../../components/ui/RecordList.js';
import { useAction } from '../../hooks/useAction.js';
import { useUnsent } from '../../hooks/useUnsent.js';
import { useWorkspace } from '../../hooks/useWorkspace.js';
import { space, tones } from '../../theme/index.js';
import { dayAndTime } from '../../utils/dates.js';

const QueuedWrite = ({ item }) => {
    const { outbox } = useWorkspace();
    const [discard] = useAction(async () => {
        const question = { title: 'Discard this for good?', action: 'Discard', danger: true };
        if (await confirm(question)) await outbox.discard(item.id);
    });

    return (
        <Card>
            <View style={styles.line}>
                <StatusBadge
                    tone={item.failure ? 'error' : 'warning'}
                    text={item.failure ? 'Not sent' : 'Waiting'}
                />
                <Type variant="detail" muted>
                    {dayAndTime(item.madeAt)}
                </Type>
            </View>
            <Type variant="reading" selectable>
                {outbox.describe(item)}
            </Type>
            {item.failure && (
                <>
                    <Type color={tones.error.text}>{item.failure.message}</Type>
                    <View style={styles.line}>
                        <ActionButton
                            kind="outline"
                            title="Discard"
                            onPress={discard}
                            style={styles.button}
                        />
                        <ActionButton
                            title="Retry"
                            onPress={() => outbox.retry(item.id)}
                            style={styles.button}
                        />
                    </View>
                </>
            )}
        </Card>
    );
};

export const OutboxScreen = () => {
    const unsent = useUnsent();

    const renderItem = (item) =>
        item.target ? (
            <Card flush>
                <TransferRow item={item} />
            </Card>
        ) : (
            <QueuedWrite item={item} />
        );

    return (
        <Page title="Unsent items">
            <RecordList
                cards
                items={unsent}
                renderItem={renderItem}
                placeholder={{
                    icon: 'check-all',
                    tone: 'success',
                    title: 'Everything is sent',
                    text: 'What you do offline waits here until you are back online.',
                }}
            />
        </Page>
    );
};

const styles = StyleSheet.create({
    line: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'space-between',
        gap: space.gap,
    },
    button: { flex: 1 },
});
