import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { freeSlot, keptOnPage, MARK, whyCannotSign } from '../../../../domain/signing.js';
import { PdfView } from '../../components/files/PdfView.js';
import { SigningPanel } from '../../components/signing/SigningPanel.js';
import { TrailSheet } from '../../components/signing/TrailSheet.js';
import { progressOf } from '../../components/signing/wording.js';
import { Page } from '../../components/ui/Page.js';
import { NotLoaded } from '../../components/ui/Placeholder.js';
import { RecordPage } from '../../components/ui/RecordPage.js';
import { useFileRecord } from '../../hooks/useFileRecord.js';
import { useRecord } from '../../hooks/useRecords.js';
import { useWorkspace } from '../../hooks/useWorkspace.js';
import { dotted } from '../../utils/wording.js';

/** The PDF with the signatures so far, and where this person's would go. */
const Signing = ({ flow }) => {
    const { fileId, version } = flow.events.filter((step) => step.fileId).pop();
    const { file, failure, retry } = useFileRecord(fileId, version);
    const canSign = !whyCannotSign(flow, useWorkspace().userId);
    const [isShown, setShown] = useState(false);
    const [placement, setPlacement] = useState(() => freeSlot(flow));
    const marker = useMemo(
        () => (canSign ? { ...placement, ...MARK } : undefined),
        [canSign, placement],
    );
    const centreOn = ({ page, x, y }) =>
        setPlacement(keptOnPage({ page, x: x - MARK.width / 2, y: y - MARK.height / 2 }));

    return (
        <>
            {file ? (
                <PdfView
                    file={file}
                    marker={marker}
                    onTap={canSign ? centreOn : undefined}
                    onLoaded={() => setShown(true)}
                />
            ) : (
                <View style={styles.missing}>
                    <NotLoaded failure={failure} onRetry={retry} />
                </View>
            )}
            <SigningPanel flow={flow} placement={placement} isShown={isShown} />
        </>
    );
};

export const SignScreen = ({ route }) => {
    const { signing, userId } = useWorkspace();
    const found = useRecord(signing, '/signature-flows', route.params.id);
    const [isTrailOpen, setTrailOpen] = useState(false);
    const flow = found.record;
    if (!flow) return <RecordPage title="Sign document" found={found} />;

    const place = flow.signerIds.indexOf(userId) + 1;
    return (
        <Page
            title={flow.fileName}
            subtitle={dotted(place && `You are signer ${place}`, progressOf(flow))}
            actions={[
                { icon: 'history', label: 'Signing trail', onPress: () => setTrailOpen(true) },
            ]}
        >
            <Signing key={flow.currentSha256} flow={flow} />
            {isTrailOpen && <TrailSheet flow={flow} onClose={() => setTrailOpen(false)} />}
        </Page>
    );
};

const styles = StyleSheet.create({ missing: { flex: 1 } });
