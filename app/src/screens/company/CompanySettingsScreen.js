import { useController } from 'react-hook-form';
import { APPROVAL_LEVELS, settingChanges } from '../../../../domain/company.js';
import { REQUEST_TYPES } from '../../../../domain/requests.js';
import { ChoiceField } from '../../components/common/ChoiceField.js';
import { SubmitButton } from '../../components/common/SubmitButton.js';
import { Type } from '../../components/common/Type.js';
import { WorkingDaysField } from '../../components/company/WorkingDaysField.js';
import { REQUEST_TYPE_LOOKS } from '../../components/requests/looks.js';
import { Card } from '../../components/ui/Card.js';
import { Fact } from '../../components/ui/Fact.js';
import { Group } from '../../components/ui/Group.js';
import { RecordPage } from '../../components/ui/RecordPage.js';
import { SwitchRow } from '../../components/ui/Row.js';
import { toast } from '../../components/ui/toast.js';
import { useCompany } from '../../hooks/useCompany.js';
import { useLeaveGuard } from '../../hooks/useLeaveGuard.js';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';
import { useSyncStatus } from '../../hooks/useSyncStatus.js';
import { useWorkspace } from '../../hooks/useWorkspace.js';
import { counted } from '../../utils/wording.js';

const LEVEL_CHOICES = APPROVAL_LEVELS.map((value) => ({ value, label: counted(value, 'level') }));

const SettingsForm = ({ settings, onSaved }) => {
    const { company } = useWorkspace();
    const { approvalLevels, allowCheckInWithoutPhoto, workingDays } = settings;
    const form = useSchemaForm({
        schema: settingChanges,
        defaults: { approvalLevels, allowCheckInWithoutPhoto, workingDays },
        async onSubmit(values) {
            const changes = form.edited(values);
            if (Object.keys(changes).length) await company.changeSettings(changes);
            toast.success('Settings saved');
            onSaved();
        },
    });
    const { field } = useController({ control: form.control, name: 'allowCheckInWithoutPhoto' });
    useLeaveGuard(form);

    return (
        <>
            <Card>
                <Fact label="Company" value={settings.name} />
                <Fact label="Code" value={settings.code} />
                <Fact label="Time zone" value={settings.timezone} />
            </Card>
            <Group title="Attendance" icon="clock-outline">
                <SwitchRow
                    title="Check-in without a selfie"
                    detail="For people who refuse the camera"
                    value={field.value}
                    onChange={field.onChange}
                />
                <WorkingDaysField form={form} name="workingDays" />
            </Group>
            <Group title="Approval levels" icon="check-decagram" tone="warning">
                <Card>
                    <Type variant="detail" muted>
                        How many managers in a row approve a request. Pending ones keep their steps.
                    </Type>
                    {REQUEST_TYPES.map((type) => (
                        <ChoiceField
                            key={type}
                            form={form}
                            name={`approvalLevels.${type}`}
                            label={REQUEST_TYPE_LOOKS[type].label}
                            options={LEVEL_CHOICES}
                        />
                    ))}
                </Card>
            </Group>
            <SubmitButton form={form} title="Save settings" />
        </>
    );
};

export const CompanySettingsScreen = ({ navigation }) => {
    const { failure, onReload } = useSyncStatus(useWorkspace().company);

    return (
        <RecordPage
            title="Company settings"
            found={{ record: useCompany(), failure, onRetry: onReload }}
        >
            {(settings) => <SettingsForm settings={settings} onSaved={() => navigation.goBack()} />}
        </RecordPage>
    );
};
