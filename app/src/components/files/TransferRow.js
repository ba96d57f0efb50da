import { StyleSheet, View } from 'react-native';
import { useAction } from '../../hooks/useAction.js';
import { useOnline, useWorkspace } from '../../hooks/useWorkspace.js';
import { colors } from '../../theme/index.js';
import { byteSize, dotted } from '../../utils/wording.js';
import { RoundButton } from '../common/RoundButton.js';
import { Type } from '../common/Type.js';
import { Row } from '../ui/Row.js';
import { Meter } from './Meter.js';

/** How far a queued upload has come, or why it was refused. `color` is that of its text. */
export const TransferProgress = ({ item, color }) => {
    const online = useOnline();
    if (item.failure) {
        return (
            <Type variant="detail" color={color ?? colors.danger}>
                {item.failure.message}
            </Type>
        );
    }
    const size = byteSize(item.sizeBytes);
    return (
        <>
            <Meter label={`Upload of ${item.name}`} done={item.sentBytes} total={item.sizeBytes} />
            <Type variant="detail" muted color={color}>
                {item.status === 'sending' && online
                    ? `${byteSize(item.sentBytes)} of ${size}`
                    : dotted(online ? 'Waiting' : 'Waiting for a connection', size)}
            </Type>
        </>
    );
};

/** A queued upload. `onResolve(item)` stands in for a plain retry, to ask the user something. */
export const TransferRow = ({ item, onResolve }) => {
    const { transfers } = useWorkspace();
    const [cancel] = useAction(() => transfers.cancel(item.id));
    const [retry] = useAction(() => (onResolve ? onResolve(item) : transfers.retry(item.id)));

    return (
        <Row
            title={item.name}
            icon={item.failure ? 'file-alert' : 'file-upload'}
            tone={item.failure ? 'error' : 'blue'}
            detail={<TransferProgress item={item} />}
            control={
                <View style={styles.buttons}>
                    {item.failure && (
                        <RoundButton
                            kind="plain"
                            icon="refresh"
                            color={colors.primary}
                            label={`Retry ${item.name}`}
                            onPress={retry}
                        />
                    )}
                    <RoundButton
                        kind="plain"
                        icon="close"
                        label={`Cancel upload of ${item.name}`}
                        onPress={cancel}
                    />
                </View>
            }
        />
    );
};

const styles = StyleSheet.create({ buttons: { flexDirection: 'row' } });
