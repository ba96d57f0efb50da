import { currentStep } from '../../../../domain/requests.js';
import { usePerson } from '../../hooks/usePeople.js';
import { dayAndTime } from '../../utils/dates.js';
import { dotted } from '../../utils/wording.js';
import { Type } from '../common/Type.js';
import { PersonRow } from '../people/PeopleList.js';
import { StatusBadge } from '../ui/Badges.js';
import { Group } from '../ui/Group.js';
import { REQUEST_STATUS_LOOKS } from './looks.js';

function badgeOf(request, step) {
    if (step.decision !== 'pending') return REQUEST_STATUS_LOOKS[step.decision];
    if (step === currentStep(request)) return { text: 'Waiting', tone: 'warning' };
    return { text: request.status === 'pending' ? 'Later' : 'Not needed' };
}

const Step = ({ request, step, number }) => (
    <PersonRow
        person={usePerson(step.approverId)}
        trailing={<StatusBadge {...badgeOf(request, step)} />}
        detail={
            <>
                <Type variant="detail" muted>
                    {dotted(`Step ${number}`, step.decidedAt && dayAndTime(step.decidedAt))}
                </Type>
                {step.comment ? <Type variant="reading">{step.comment}</Type> : null}
            </>
        }
    />
);

export const Steps = ({ request }) =>
    request.steps.length > 0 && (
        <Group title="Approval steps" icon="check-decagram" tone="warning">
            {request.steps.map((step, index) => (
                <Step key={index} request={request} step={step} number={index + 1} />
            ))}
        </Group>
    );
