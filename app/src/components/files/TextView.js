import { FlashList } from '@shopify/flash-list';
import { useEffect, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAction } from '../../hooks/useAction.js';
import { useOpenedCopy } from '../../hooks/useLocalCopy.js';
import { useWorkspace } from '../../hooks/useWorkspace.js';
import { colors, space } from '../../theme/index.js';
import { fileKind, whatIsLost } from '../../utils/fileKinds.js';
import { ActionButton } from '../common/ActionButton.js';
import { Type } from '../common/Type.js';
import { Notice } from '../ui/Notice.js';
import { TableView } from './TableView.js';
import { NoPreview, NotHereYet } from './Unshown.js';

// Whole lines where they fit, so that a long file is drawn a screenful at a time.
const BLOCK = /[^]{0,2000}(?:\n|$)|[^]{1,2000}/gu;

function useExtractedText(file) {
    const { localFiles } = useWorkspace().platform;
    const { copy, failure, retry } = useOpenedCopy(file, 'text');
    const [read, setRead] = useState({});

    useEffect(() => {
        if (!copy) return;
        localFiles
            .readText(copy.path)
            .then((json) => setRead({ copy, extracted: JSON.parse(json) }))
            .catch((error) => setRead({ copy, failure: error }));
    }, [localFiles, copy]);

    return { failure, retry, ...(copy && read.copy === copy && read) };
}

const Prose = ({ text }) => {
    const blocks = useMemo(() => text.match(BLOCK).filter(Boolean), [text]);
    return (
        <FlashList
            data={blocks}
            tabIndex={0}
            contentContainerStyle={styles.prose}
            renderItem={({ item }) => (
                <Type variant="reading" selectable>
                    {item.replace(/\r?\n$/, '')}
                </Type>
            )}
        />
    );
};

const ElsewhereBar = ({ file, reason }) => {
    const { downloads } = useWorkspace();
    const [share, busy] = useAction(() => downloads.share(file));
    return (
        <View style={styles.bar}>
            <Type variant="detail" muted center>
                {reason}
            </Type>
            <ActionButton kind="soft" title="Open in another app" onPress={share} busy={busy} />
        </View>
    );
};

/** A text or CSV file, or the text that the server read from an Office file. */
export const TextView = ({ file }) => {
    const { extracted, failure, retry } = useExtractedText(file);
    if (!extracted) return <NotHereYet file={file} failure={failure} retry={retry} />;

    const { text, truncated, problem } = extracted;
    if (problem) return <NoPreview file={file} problem={problem} />;
    if (!text.trim()) return <NoPreview file={file} text="No text could be read from this file." />;

    const kind = fileKind(file);
    const lost = whatIsLost(kind, text);
    return (
        <View style={styles.paper}>
            {truncated && <Notice text="This file is long, so only its beginning is shown." />}
            {kind === 'csv' ? <TableView text={text} /> : <Prose text={text} />}
            {lost && <ElsewhereBar file={file} reason={lost} />}
        </View>
    );
};

const styles = StyleSheet.create({
    paper: { flex: 1, backgroundColor: colors.card },
    prose: { padding: space.page },
    bar: { gap: 8, padding: space.gap, borderTopWidth: 1, borderTopColor: colors.border },
});
