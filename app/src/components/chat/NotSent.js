import { StyleSheet, View } from 'react-native';
import { useAction } from '../../hooks/useAction.js';
import { useWorkspace } from '../../hooks/useWorkspace.js';
import { tones } from '../../theme/index.js';
import { ActionButton } from '../common/ActionButton.js';
import { Type } from '../common/Type.js';

/** Below a message, or a change to one, that the server refused. */
export const NotSent = ({ message }) => {
    const { chat } = useWorkspace();
    const [retry] = useAction(() => chat.retry(message));
    const [discard] = useAction(() => chat.discard(message));

    return (
        <View role="alert" style={styles.notSent}>
            <Type variant="label" color={tones.error.text}>
                {message.status === 'failed' ? 'Not sent' : 'Change not sent'}
            </Type>
            <Type variant="detail" color={tones.error.text} style={styles.reason}>
                {message.failure.message}
            </Type>
            <View style={styles.buttons}>
                <ActionButton kind="text" title="Discard" onPress={discard} />
                <ActionButton kind="text" title="Retry" onPress={retry} />
            </View>
        </View>
    );
};

const styles = StyleSheet.create({
    notSent: { alignItems: 'flex-end', maxWidth: '85%', paddingTop: 4 },
    reason: { textAlign: 'right' },
    buttons: { flexDirection: 'row', gap: 4 },
});
