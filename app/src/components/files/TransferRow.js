import { useAction } from '../../hooks/useAction.js';
import { useOnline, useWorkspace } from '../../hooks/useWorkspace.js';
import { colors } from '../../theme/index.js';
import { byteSize, dotted } from '../../utils/wording.js';
import { Type } from '../common/Type.js';
import { Row } from '../ui/Row.js';
import { Meter } from './Meter.js';
import { UploadControls } from './UploadControls.js';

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
                <UploadControls
                    name={item.name}
                    failure={item.failure}
                    cancelLabel={`Cancel upload of ${item.name}`}
                    onRetry={retry}
                    onCancel={cancel}
                />
            }
        />
    );
};
