import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { OFFLINE } from '../../../../domain/errors.js';
import { ImageView } from '../../components/files/ImageView.js';
import { PdfView } from '../../components/files/PdfView.js';
import { StoredImage } from '../../components/files/StoredImage.js';
import { TextView } from '../../components/files/TextView.js';
import { DownloadProgress, NoPreview } from '../../components/files/Unshown.js';
import { MenuSheet } from '../../components/ui/MenuSheet.js';
import { Page } from '../../components/ui/Page.js';
import { NotLoaded } from '../../components/ui/Placeholder.js';
import { toast } from '../../components/ui/toast.js';
import { useAction } from '../../hooks/useAction.js';
import { useFileRecord } from '../../hooks/useFileRecord.js';
import { useWorkspace } from '../../hooks/useWorkspace.js';
import { colors } from '../../theme/index.js';
import { shownVariant } from '../../utils/fileKinds.js';
import { byteSize, dotted } from '../../utils/wording.js';

const VIEWS = { content: PdfView, preview: ImageView, text: TextView };

function versionLine({ version, latestVersion }) {
    if (latestVersion) return `Version ${version} of ${latestVersion}`;
    return version > 1 && `Version ${version}`;
}

const OpenFile = ({ file, onDetails }) => {
    const { downloads } = useWorkspace();
    const [isMenuOpen, setMenuOpen] = useState(false);
    const [download] = useAction(async () => {
        if (await downloads.save(file)) toast.success('Saved to your device');
    });
    const FileView = VIEWS[shownVariant(file)] ?? NoPreview;

    const { id, version, purpose } = file;
    useEffect(() => {
        downloads.noteActivity({ id, version, purpose }, 'opened');
    }, [downloads, id, version, purpose]);

    return (
        <Page
            title={file.name}
            subtitle={dotted(versionLine(file), byteSize(file.sizeBytes))}
            actions={[
                { icon: 'download', label: 'Download', onPress: download },
                { icon: 'dots-horizontal', label: 'More', onPress: () => setMenuOpen(true) },
            ]}
        >
            {FileView !== PdfView && <DownloadProgress file={file} />}
            <FileView key={version} file={file} />
            {isMenuOpen && (
                <MenuSheet
                    title={file.name}
                    onClose={() => setMenuOpen(false)}
                    actions={[
                        {
                            title: 'Open in another app',
                            icon: 'export-variant',
                            onPress: () => downloads.share(file),
                        },
                        file.role && {
                            title: 'Details and sharing',
                            icon: 'information-outline',
                            onPress: onDetails,
                        },
                    ]}
                />
            )}
        </Page>
    );
};

const Viewer = ({ id, version, onDetails }) => {
    const { documents } = useWorkspace();
    const { file, failure, retry } = useFileRecord(id, version);
    if (file) return <OpenFile file={file} onDetails={onDetails} />;
    const reason = <NotLoaded failure={failure} onRetry={retry} />;
    return (
        <Page title={(failure?.code === OFFLINE && documents.findSaved(id)?.name) || 'File'}>
            {failure?.code === OFFLINE ? (
                // A photo that was seen in a chat but never opened is here in small.
                <StoredImage
                    fileId={id}
                    label="Photo"
                    resizeMode="contain"
                    style={styles.photo}
                    fallback={reason}
                />
            ) : (
                reason
            )}
        </Page>
    );
};

export const FileViewerScreen = ({ navigation, route: { params } }) => (
    <Viewer
        key={params.version}
        id={params.id}
        version={Number(params.version) || undefined}
        onDetails={() => navigation.navigate('DocumentInfo', { id: params.id })}
    />
);

const styles = StyleSheet.create({ photo: { flex: 1, backgroundColor: colors.night } });
