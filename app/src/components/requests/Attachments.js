import { useNavigation } from '@react-navigation/native';
import { useController } from 'react-hook-form';
import { byteSize } from '../../utils/wording.js';
import { Labelled } from '../common/Labelled.js';
import { RoundButton } from '../common/RoundButton.js';
import { UploadButton } from '../common/UploadButton.js';
import { FileIcon } from '../files/FileIcon.js';
import { Card } from '../ui/Card.js';
import { Row } from '../ui/Row.js';

export const AttachmentRow = ({ file, onRemove }) => {
    const navigation = useNavigation();
    const remove = onRemove && (
        <RoundButton kind="plain" icon="close" label={`Remove ${file.name}`} onPress={onRemove} />
    );
    return (
        <Row
            leading={<FileIcon file={file} />}
            title={file.name}
            detail={byteSize(file.sizeBytes)}
            control={remove}
            chevron={!remove}
            onPress={() => navigation.navigate('FileViewer', { id: file.id })}
        />
    );
};

/** A form's `attachmentIds`. Its `knownFiles` are the files behind them. */
export const AttachmentsField = ({ form, onBusyChange }) => {
    const { field, fieldState } = useController({ control: form.control, name: 'attachmentIds' });
    const { field: known } = useController({ control: form.control, name: 'knownFiles' });
    const files = known.value.filter(({ id }) => field.value.includes(id));

    function add(file) {
        known.onChange([...form.getValues(known.name), file]);
        field.onChange([...form.getValues(field.name), file.id]);
    }
    const remove = (file) => field.onChange(field.value.filter((id) => id !== file.id));

    return (
        <Labelled label="Attachments" error={fieldState.error?.message}>
            {files.length > 0 && (
                <Card flush>
                    {files.map((file) => (
                        <AttachmentRow key={file.id} file={file} onRemove={() => remove(file)} />
                    ))}
                </Card>
            )}
            <UploadButton
                title="Attach a file"
                icon="paperclip"
                purpose="request"
                multiple
                onUploaded={add}
                onBusyChange={onBusyChange}
            />
        </Labelled>
    );
};
