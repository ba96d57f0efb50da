import { useEffect, useState } from 'react';
import { useAction } from '../../hooks/useAction.js';
import { useWorkspace } from '../../hooks/useWorkspace.js';
import { isFolder } from '../../stores/documents/locations.js';
import { mayEdit } from '../../stores/documents/rights.js';
import { colors } from '../../theme/index.js';
import { counted } from '../../utils/wording.js';
import { ActionButton } from '../common/ActionButton.js';
import { Spinner } from '../common/Spinner.js';
import { Type } from '../common/Type.js';
import { Card } from '../ui/Card.js';
import { Notice } from '../ui/Notice.js';
import { SwitchRow } from '../ui/Row.js';
import { Sheet } from '../ui/Sheet.js';
import { ItemRow } from './ItemRow.js';
import { quoted } from './report.js';

const takesVersion = (item) => Boolean(item) && !isFolder(item) && mayEdit(item);

function explanation({ existing, freeName }, upload) {
    if (!existing) return 'The name is free again.';
    const both = `“Keep both” saves it as ${freeName ? quoted(freeName) : 'a file of its own'}.`;
    if (!takesVersion(existing)) return both;
    const older = upload.target.fileId ? 'Theirs' : 'The present one';
    return `“New version” makes yours version ${existing.version + 1}. ${older} stays in the history. ${both}`;
}

/** Asks what becomes of an upload that met a namesake or a newer version, and of `others` like it. */
export const ClashSheet = ({ upload, others, onClose }) => {
    const { documents, transfers } = useWorkspace();
    const { uploads } = documents;
    const [clash, setClash] = useState(null);
    const [forAll, setForAll] = useState(false);

    useEffect(() => {
        uploads.findClash(upload).then(setClash, (failure) => setClash({ failure }));
    }, [uploads, upload]);

    const [settle, busy] = useAction(async (choice) => {
        for (const each of forAll ? [...others, upload] : [upload]) await choice(each);
    });
    async function asVersion(each) {
        const { existing } = each === upload ? clash : await uploads.findClash(each);
        if (takesVersion(existing)) await uploads.retryAsVersion(each, existing);
    }
    const button = (title, kind, choice) => (
        <ActionButton title={title} kind={kind} disabled={busy} onPress={() => settle(choice)} />
    );

    const title = upload.target.fileId
        ? 'Someone added a newer version first'
        : `${quoted(upload.name)} already exists`;
    return (
        <Sheet title={title} onClose={onClose}>
            {!clash && <Spinner />}
            {clash?.failure && <Notice tone="error" text={clash.failure.message} />}
            {clash && !clash.failure && (
                <>
                    {clash.existing && (
                        <Card flush>
                            <ItemRow item={clash.existing} />
                        </Card>
                    )}
                    <Type variant="reading" color={colors.textSoft}>
                        {explanation(clash, upload)}
                    </Type>
                    {others.length > 0 && (
                        <SwitchRow
                            title={`The same for ${counted(others.length, 'other')}`}
                            value={forAll}
                            onChange={setForAll}
                        />
                    )}
                    {takesVersion(clash.existing) && button('New version', 'primary', asVersion)}
                    {button('Keep both', 'soft', uploads.retryAsCopy)}
                    {button('Do not upload', 'text', ({ id }) => transfers.cancel(id))}
                </>
            )}
        </Sheet>
    );
};
