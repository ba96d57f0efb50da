import { useAction } from '../../hooks/useAction.js';
import { useOnline, useWorkspace } from '../../hooks/useWorkspace.js';
import { colors } from '../../theme/index.js';
import { counted } from '../../utils/wording.js';
import { Type } from '../common/Type.js';
import { Meter } from '../files/Meter.js';
import { TransferRow } from '../files/TransferRow.js';
import { UploadControls } from '../files/UploadControls.js';
import { confirm } from '../ui/confirm.js';
import { Row } from '../ui/Row.js';

const ScanRow = ({ entry: { scan, failure }, onRetry }) => {
    const { outbox } = useWorkspace();
    const online = useOnline();
    const { name, uploadIds } = scan.payload;
    const sent = uploadIds.filter(Boolean).length;
    const [retry] = useAction(onRetry);
    const [cancel] = useAction(async () => {
        const question = { title: 'Discard this scan?', action: 'Discard', danger: true };
        if (await confirm(question)) await outbox.discard(scan.id);
    });

    let state = `${sent} of ${counted(uploadIds.length, 'page')}`;
    if (sent === uploadIds.length) state = 'Making the PDF';
    if (!online) state = 'Waiting for a connection';

    return (
        <Row
            title={name}
            icon="scanner"
            tone={failure ? 'error' : 'blue'}
            detail={
                <>
                    {!failure && (
                        <Meter label={`Upload of ${name}`} done={sent} total={uploadIds.length} />
                    )}
                    <Type variant="detail" muted color={failure && colors.danger}>
                        {failure?.message ?? state}
                    </Type>
                </>
            }
            control={
                <UploadControls
                    name={name}
                    failure={failure}
                    cancelLabel={`Discard ${name}`}
                    onRetry={retry}
                    onCancel={cancel}
                />
            }
        />
    );
};

/** One of `usePendingUploads`. */
export const PendingRow = ({ entry, onRetry }) =>
    entry.scan ? (
        <ScanRow entry={entry} onRetry={() => onRetry(entry)} />
    ) : (
        <TransferRow item={entry.upload} onResolve={() => onRetry(entry)} />
    );
