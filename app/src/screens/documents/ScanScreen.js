import { format } from 'date-fns/format';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';
import { fileName } from '../../../../domain/files.js';
import { MAX_SCAN_PAGES } from '../../../../domain/processing.js';
import { ActionButton } from '../../components/common/ActionButton.js';
import { FormField } from '../../components/common/FormField.js';
import { SubmitButton } from '../../components/common/SubmitButton.js';
import { ScanPage } from '../../components/documents/ScanPage.js';
import { takePhotos } from '../../components/files/camera.js';
import { handOnWithinLimit } from '../../components/files/withinLimit.js';
import { Card } from '../../components/ui/Card.js';
import { Notice } from '../../components/ui/Notice.js';
import { Page } from '../../components/ui/Page.js';
import { Placeholder } from '../../components/ui/Placeholder.js';
import { useAction } from '../../hooks/useAction.js';
import { useLeaveGuard } from '../../hooks/useLeaveGuard.js';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';
import { useWorkspace } from '../../hooks/useWorkspace.js';
import { space } from '../../theme/index.js';
import { counted } from '../../utils/wording.js';

const scan = z.object({
    name: fileName
        .transform((name) => (/\.pdf$/i.test(name) ? name : `${name}.pdf`))
        .pipe(fileName),
    pages: z.array(z.any()).max(MAX_SCAN_PAGES, `A scan can have at most ${MAX_SCAN_PAGES} pages`),
});

export const ScanScreen = ({ route, navigation }) => {
    const { documents, platform } = useWorkspace();
    const form = useSchemaForm({
        schema: scan,
        defaults: { name: `Scan ${format(new Date(), 'd MMM yyyy')}`, pages: [] },
        async onSubmit(values) {
            await documents.scans.add(values.pages, values.name, route.params?.to ?? 'mine');
            navigation.goBack();
        },
    });
    useLeaveGuard(form);
    const { field, fieldState } = useController({ control: form.control, name: 'pages' });
    const pages = field.value;

    const [add] = useAction(async (pick) =>
        handOnWithinLimit(await pick(), (more) => field.onChange([...pages, ...more])),
    );
    const photograph = () => takePhotos({ facing: 'back', multiple: true, title: 'Scan' });
    const choose = () => platform.pickers.photos({ multiple: true });

    const without = (page) => pages.filter((other) => other !== page);
    function move(page, to) {
        const others = without(page);
        field.onChange([...others.slice(0, to), page, ...others.slice(to)]);
    }

    return (
        <Page scroll title="Scan">
            <Card flush>
                {!pages.length && (
                    <Placeholder
                        icon="scanner"
                        title="No pages yet"
                        text="Photograph each page. They become one PDF, and its words can be searched."
                    />
                )}
                {pages.map((page, index) => (
                    <ScanPage
                        key={page.uri}
                        picked={page}
                        number={index + 1}
                        isLast={index === pages.length - 1}
                        onMove={(by) => move(page, index + by)}
                        onRemove={() => field.onChange(without(page))}
                    />
                ))}
            </Card>
            <View style={styles.sources}>
                <ActionButton
                    kind={pages.length ? 'soft' : 'primary'}
                    icon="camera-outline"
                    title="Take photos"
                    onPress={() => add(photograph)}
                    style={styles.source}
                />
                <ActionButton
                    kind="soft"
                    icon="image-outline"
                    title="Choose photos"
                    onPress={() => add(choose)}
                    style={styles.source}
                />
            </View>
            {fieldState.error && <Notice tone="error" text={fieldState.error.message} />}
            {pages.length > 0 && (
                <>
                    <FormField form={form} name="name" label="Name" />
                    <SubmitButton
                        form={form}
                        title={`Save ${counted(pages.length, 'page')} as PDF`}
                    />
                </>
            )}
        </Page>
    );
};

const styles = StyleSheet.create({
    sources: { flexDirection: 'row', flexWrap: 'wrap', gap: space.gap },
    source: { flexGrow: 1, minWidth: '45%' },
});
