import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { z } from 'zod';
import { ALREADY_SAVED } from '../../../../domain/errors.js';
import { REQUEST_TYPES, requestDetails } from '../../../../domain/requests.js';
import { useLeaveGuard } from '../../hooks/useLeaveGuard.js';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';
import { useSendOnce } from '../../hooks/useSendOnce.js';
import { ActionButton } from '../common/ActionButton.js';
import { ChoiceField } from '../common/ChoiceField.js';
import { DateField } from '../common/DateField.js';
import { FormField } from '../common/FormField.js';
import { SubmitButton } from '../common/SubmitButton.js';
import { Notice } from '../ui/Notice.js';
import { AttachmentsField } from './Attachments.js';
import { REQUEST_TYPE_LOOKS } from './looks.js';

const TYPE_CHOICES = REQUEST_TYPES.map((value) => ({ value, ...REQUEST_TYPE_LOOKS[value] }));

const BLANK = { type: 'leave', reason: '', startDate: null, endDate: null, attachments: [] };

const takesAmount = (type) => type === 'expense' || type === 'other';
const takesRange = (type) => type !== 'expense';

// A field that the type hides keeps what was typed, but is neither checked nor sent.
const shownDetails = z.preprocess(
    (values) => ({
        ...values,
        amount: takesAmount(values.type) ? values.amount : null,
        endDate: takesRange(values.type) ? values.endDate : null,
    }),
    requestDetails,
);

/** A new request, or the `saved` draft. `onSubmit` is given the details, for a draft too. */
export const RequestForm = ({ saved = BLANK, onSubmit }) => {
    const navigation = useNavigation();
    const sendOnce = useSendOnce();
    const [hasEarlierVersion, setHasEarlierVersion] = useState(false);
    const [uploading, setUploading] = useState(false);
    const form = useSchemaForm({
        schema: shownDetails,
        defaults: {
            type: saved.type,
            startDate: saved.startDate,
            endDate: saved.endDate,
            amount: saved.amount ?? '',
            reason: saved.reason,
            attachmentIds: saved.attachments.map(({ id }) => id),
            knownFiles: saved.attachments,
            draft: false,
        },
        onSubmit: (details) =>
            sendOnce(details, onSubmit).catch((error) => {
                if (error.code === ALREADY_SAVED) setHasEarlierVersion(true);
                throw error;
            }),
    });
    const [type, startDate] = useWatch({ control: form.control, name: ['type', 'startDate'] });
    const { errors } = useFormState({ control: form.control });
    useLeaveGuard(form);

    function send(draft) {
        if (form.isSending()) return;
        form.setValue('draft', draft);
        form.submit();
    }
    const dateLabel = (label) => (type === 'leave' ? label : `${label} (optional)`);

    return (
        <>
            <ChoiceField form={form} name="type" label="Type" options={TYPE_CHOICES} />
            <DateField
                form={form}
                name="startDate"
                label={dateLabel(takesRange(type) ? 'First day' : 'Date')}
            />
            {takesRange(type) && (
                <DateField
                    form={form}
                    name="endDate"
                    label={dateLabel('Last day')}
                    suggested={startDate}
                />
            )}
            {takesAmount(type) && (
                <FormField
                    form={form}
                    name="amount"
                    label={type === 'expense' ? 'Amount' : 'Amount (optional)'}
                    placeholder="0.00"
                    inputMode="decimal"
                />
            )}
            <FormField form={form} name="reason" label="Reason" multiline />
            <AttachmentsField form={form} onBusyChange={setUploading} />
            {/* A date cannot take the focus, so nothing scrolls to its error. */}
            {(errors.startDate || errors.endDate) && (
                <Notice tone="error" text="Check the dates above" />
            )}
            <SubmitButton
                form={form}
                title="Submit request"
                disabled={uploading}
                onPress={() => send(false)}
            />
            {hasEarlierVersion && (
                <ActionButton
                    kind="soft"
                    title="See what was saved"
                    onPress={() => navigation.push('Approvals', { tab: 'mine' })}
                />
            )}
            <ActionButton
                kind="outline"
                title="Save as draft"
                disabled={uploading}
                onPress={() => send(true)}
            />
        </>
    );
};
