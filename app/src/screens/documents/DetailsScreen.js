import { useState } from 'react';
import { Spinner } from '../../components/common/Spinner.js';
import { ActivityList, ConfirmationList } from '../../components/documents/ActivityList.js';
import { ItemSummary } from '../../components/documents/ItemSummary.js';
import { Sharing } from '../../components/documents/ShareSheet.js';
import { VersionList } from '../../components/documents/VersionList.js';
import { Page } from '../../components/ui/Page.js';
import { FailurePlaceholder, Placeholder } from '../../components/ui/Placeholder.js';
import { Tabs } from '../../components/ui/Tabs.js';
import { useDocumentActions } from '../../hooks/useDocumentActions.js';
import { useDocumentReply } from '../../hooks/useDocumentReads.js';
import { useShowLocation } from '../../hooks/useShowLocation.js';
import { useUploadTrouble } from '../../hooks/useUploadTrouble.js';
import { useWorkspace } from '../../hooks/useWorkspace.js';
import { routeOf } from '../../stores/documents/locations.js';

const section = (label, Content) => ({ value: label, label, Content });
const ACCESS = section('Access', Sharing);
const ACTIVITY = section('Activity', ActivityList);
const SECTIONS = {
    folder: [ACCESS, ACTIVITY],
    file: [
        ACCESS,
        section('Versions', VersionList),
        ACTIVITY,
        section('Confirmed', ConfirmationList),
    ],
};

const Unavailable = ({ failure, onRetry }) =>
    failure && failure.status !== 404 ? (
        <FailurePlaceholder failure={failure} onRetry={onRetry} />
    ) : (
        <Placeholder
            icon="file-lock-outline"
            tone="neutral"
            title="This is not among your documents"
            text="It may be in the trash, or is not shared with you."
        />
    );

const DetailsScreen = ({ kind, id }) => {
    const { documents } = useWorkspace();
    const { reply, failure, retry } = useDocumentReply(routeOf({ kind, id }), () =>
        documents.findSaved(id),
    );
    // A signer may read a file that has no place in their documents.
    const item = reply?.role ? reply : null;
    const go = useShowLocation();
    const actions = useDocumentActions({ onGo: go });
    const trouble = useUploadTrouble();
    const [chosen, setChosen] = useState(ACCESS.value);
    const { Content } = SECTIONS[kind].find(({ value }) => value === chosen);

    const menu = item && {
        icon: 'dots-horizontal',
        label: 'Actions',
        onPress: () => actions.showMenu(item, { isDetailed: true }),
    };

    return (
        <Page title="Details" actions={[menu]}>
            {!reply && !failure && <Spinner />}
            {!item && (reply || failure) && <Unavailable failure={failure} onRetry={retry} />}
            {item && (
                <>
                    <ItemSummary item={item} onOpen={() => actions.open(item)} onGo={go} />
                    <Tabs options={SECTIONS[kind]} value={chosen} onChange={setChosen} />
                    <Content item={item} actions={actions} />
                </>
            )}
            {actions.sheet}
            {trouble.sheets}
        </Page>
    );
};

export const FileDetailsScreen = ({ route }) => <DetailsScreen kind="file" id={route.params.id} />;

export const FolderDetailsScreen = ({ route }) => (
    <DetailsScreen kind="folder" id={route.params.id} />
);
