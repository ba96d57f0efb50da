import { nameOf } from '../../utils/wording.js';

const STEPS = {
    started: 'asked for signatures',
    signed: 'signed',
    declined: 'declined',
    cancelled: 'cancelled the request',
    replaced: 'asked again on a newer version',
    signerDisabled: 'can no longer sign: account disabled',
};

export const describeStep = ({ userId, action }, people) =>
    `${nameOf(people[userId])} ${STEPS[action]}`;

/** The `text` and `tone` of a flow's badge. */
export function standingOf(flow, userId) {
    if (flow.status === 'completed') return { text: 'Signed', tone: 'success' };
    if (flow.status === 'declined') return { text: 'Ended', tone: 'error' };
    if (flow.signerIds[flow.currentIndex] === userId) return { text: 'Sign', tone: 'warning' };
    return { text: 'Waiting', tone: 'neutral' };
}

export const progressOf = ({ currentIndex, signerIds }) =>
    `${currentIndex} of ${signerIds.length} signed`;
