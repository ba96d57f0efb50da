import { StyleSheet } from 'react-native';
import { awaitsDecisionBy, decision as decisionSchema } from '../../../../domain/requests.js';
import { useCloseGuard } from '../../hooks/useLeaveGuard.js';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';
import { useWorkspace } from '../../hooks/useWorkspace.js';
import { colors } from '../../theme/index.js';
import { ActionButton } from '../common/ActionButton.js';
import { FormField } from '../common/FormField.js';
import { SubmitButton } from '../common/SubmitButton.js';
import { Line } from '../ui/Line.js';
import { Sheet } from '../ui/Sheet.js';
import { toast } from '../ui/toast.js';
import { RequestFacts } from './RequestFacts.js';

const CHOICES = {
    approved: { verb: 'Approve', kind: 'success' },
    rejected: { verb: 'Reject', kind: 'danger' },
};

/** For the request's current approver alone. `onChoose` is given a `DecisionSheet`'s props. */
export const DecisionButtons = ({ request, onChoose, style }) =>
    awaitsDecisionBy(request, useWorkspace().userId) && (
        <Line gap={12} style={style}>
            <ActionButton
                kind="outline"
                textColor={colors.danger}
                title="Reject"
                onPress={() => onChoose({ request, decision: 'rejected' })}
                style={styles.button}
            />
            <ActionButton
                kind="success"
                title="Approve"
                onPress={() => onChoose({ request, decision: 'approved' })}
                style={styles.button}
            />
        </Line>
    );

/** A recap of the request, with a comment, before the decision is sent. */
export const DecisionSheet = ({ request, decision, onClose }) => {
    const { requests } = useWorkspace();
    const { verb, kind } = CHOICES[decision];
    const form = useSchemaForm({
        schema: decisionSchema,
        defaults: { decision, comment: '' },
        async onSubmit(values) {
            await requests.decide(request.id, values);
            toast.success(`You ${decision} the request`);
            onClose();
        },
    });

    const close = useCloseGuard(form, onClose);

    return (
        <Sheet title={`${verb} this request?`} onClose={close}>
            <RequestFacts request={request} />
            <FormField form={form} name="comment" label="Comment (optional)" multiline />
            <SubmitButton form={form} kind={kind} title={`${verb} request`} />
        </Sheet>
    );
};

const styles = StyleSheet.create({ button: { flex: 1 } });
