import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { PROBLEM_TEXT } from '../../../../domain/processing.js';
import { useAction } from '../../hooks/useAction.js';
import { useWorkspace } from '../../hooks/useWorkspace.js';
import { byteSize } from '../../utils/wording.js';
import { ActionButton } from '../common/ActionButton.js';
import { Spinner } from '../common/Spinner.js';
import { Type } from '../common/Type.js';
import { FailurePlaceholder, Placeholder } from '../ui/Placeholder.js';
import { FileIcon, fileLook } from './FileIcon.js';
import { Meter } from './Meter.js';

const PROBLEM_LOOKS = {
    locked: { icon: 'lock', tone: 'warning', title: 'This file is locked' },
    damaged: { icon: 'file-alert', tone: 'error', title: 'This file is damaged' },
};

/** Stands for a file that cannot be shown, because of its `problem` or its type. */
export const NoPreview = ({ file, problem, text = PROBLEM_TEXT[problem] }) => {
    const { downloads } = useWorkspace();
    const [share, busy] = useAction(() => downloads.share(file));
    return (
        <View style={styles.middle}>
            <Placeholder
                {...fileLook(file)}
                title="No preview"
                {...PROBLEM_LOOKS[problem]}
                text={text ?? 'This kind of file cannot be shown here.'}
                action={{ title: 'Open in another app', onPress: share, busy }}
            />
        </View>
    );
};

export const DownloadProgress = ({ file }) => {
    const { downloads } = useWorkspace();
    const progress = useStore(downloads, (state) => state.progress[file.id]);
    if (!progress) return null;
    const { receivedBytes, sizeBytes } = progress;
    return (
        <View style={styles.progress}>
            <Meter label={`Download of ${file.name}`} done={receivedBytes} total={sizeBytes} />
            <Type variant="detail" muted>
                {byteSize(receivedBytes)} of {byteSize(sizeBytes)}
            </Type>
            <ActionButton
                kind="text"
                title="Stop download"
                onPress={() => downloads.cancel(file.id)}
            />
        </View>
    );
};

/** Stands for a file that is on its way, or whose `failure` kept it away. */
export const NotHereYet = ({ file, failure, retry }) => {
    const { downloads } = useWorkspace();
    const isMeasured = useStore(downloads, ({ progress }) => file.id in progress);
    return (
        <View style={styles.middle}>
            {failure && <FailurePlaceholder failure={failure} onRetry={retry} />}
            {!failure && isMeasured && (
                <View style={styles.waiting}>
                    <FileIcon file={file} size={64} />
                    <DownloadProgress file={file} />
                </View>
            )}
            {!failure && !isMeasured && <Spinner />}
        </View>
    );
};

const styles = StyleSheet.create({
    middle: { flex: 1, justifyContent: 'center' },
    waiting: { alignItems: 'center', paddingHorizontal: 40 },
    progress: { alignSelf: 'stretch', alignItems: 'center', gap: 4, padding: 12 },
});
