import { DEFAULT_RADIUS_M, newSite } from '../../../../domain/company.js';
import { capturePosition } from '../../components/attendance/capture.js';
import { ActionButton } from '../../components/common/ActionButton.js';
import { AS_TYPED, FormField } from '../../components/common/FormField.js';
import { SubmitButton } from '../../components/common/SubmitButton.js';
import { confirm } from '../../components/ui/confirm.js';
import { Page } from '../../components/ui/Page.js';
import { RecordPage } from '../../components/ui/RecordPage.js';
import { useAction } from '../../hooks/useAction.js';
import { useLeaveGuard } from '../../hooks/useLeaveGuard.js';
import { useRecord } from '../../hooks/useRecords.js';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';
import { useSendOnce } from '../../hooks/useSendOnce.js';
import { useWorkspace } from '../../hooks/useWorkspace.js';
import { colors } from '../../theme/index.js';

const BLANK = { name: '', lat: '', lng: '', radiusM: DEFAULT_RADIUS_M };
// The decimal keypad of an iPhone has no minus sign.
const SIGNED_NUMBER = { ...AS_TYPED, keyboardType: 'numbers-and-punctuation' };
// Maps copy both numbers at once, as `52.52, 13.405`.
const PAIR = /^([^,]*\.[^,]*),([^,]*\.[^,]*)$/;
const EDITED = { shouldDirty: true, shouldValidate: true };
const REMOVE_QUESTION = {
    title: 'Remove this site?',
    text: 'Past check-ins keep its name. New ones there will be flagged as outside.',
    action: 'Remove',
    danger: true,
};

const SiteForm = ({ site = BLANK, onDone }) => {
    const { sites, platform } = useWorkspace();
    const sendOnce = useSendOnce();
    const { id, name, lat, lng, radiusM } = site;
    const form = useSchemaForm({
        schema: newSite,
        defaults: { name, lat: `${lat}`, lng: `${lng}`, radiusM: `${radiusM}` },
        async onSubmit(values) {
            await (id ? sites.change(site, values) : sendOnce(values, sites.add, sites.change));
            onDone();
        },
    });
    useLeaveGuard(form);

    function splitPair() {
        const [, first, second] = PAIR.exec(form.getValues('lat')) ?? [];
        if (!first) return;
        form.setValue('lat', first.trim(), EDITED);
        form.setValue('lng', second.trim(), EDITED);
    }
    function save() {
        splitPair();
        form.submit();
    }

    const [locate, locating] = useAction(async () => {
        for (const [axis, degrees] of Object.entries((await capturePosition(platform)) ?? {})) {
            form.setValue(axis, degrees.toFixed(6), EDITED);
        }
    });
    const [remove] = useAction(async () => {
        if (!(await confirm(REMOVE_QUESTION))) return;
        await sites.remove(id);
        onDone();
    });

    return (
        <>
            <FormField form={form} name="name" label="Name" />
            <ActionButton
                kind="soft"
                icon="crosshairs-gps"
                title="Use my location"
                busy={locating}
                onPress={locate}
            />
            <FormField
                form={form}
                name="lat"
                label="Latitude"
                hint="You can paste both numbers from a map here."
                onBlur={splitPair}
                {...SIGNED_NUMBER}
            />
            <FormField form={form} name="lng" label="Longitude" {...SIGNED_NUMBER} />
            <FormField
                form={form}
                name="radiusM"
                label="Radius in metres"
                hint="A check-in further away is saved, and flagged for the manager."
                inputMode="numeric"
            />
            <SubmitButton form={form} title="Save site" onPress={save} />
            {id && (
                <ActionButton
                    kind="outline"
                    textColor={colors.danger}
                    title="Remove site"
                    onPress={remove}
                />
            )}
        </>
    );
};

export const SiteScreen = ({ navigation, route: { params = {} } }) => {
    const found = useRecord(useWorkspace().sites, '/sites', params.id);
    const close = () => navigation.goBack();

    return params.id ? (
        <RecordPage title="Edit site" found={found}>
            {(site) => <SiteForm site={site} onDone={close} />}
        </RecordPage>
    ) : (
        <Page scroll title="New site">
            <SiteForm onDone={close} />
        </Page>
    );
};
