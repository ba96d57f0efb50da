import { z } from 'zod';
import { id } from '../../../../domain/fields.js';
import { joinCall, leaveCall, negotiateAudio, setMuted, startCall } from './participation.js';

const ofCall = z.object({ callId: id });

export function events(onEvent, context) {
    onEvent('call:start', z.object({ conversationId: id }), (actor, input, socket) =>
        startCall(context, actor, input.conversationId, socket.id),
    );
    onEvent(
        'call:join',
        ofCall.extend({ resume: z.boolean().optional() }),
        (actor, input, socket) => joinCall(context, actor, input, socket.id),
    );
    // Who hangs up decides whether the call ends for all, so the two names mean the same.
    for (const name of ['call:leave', 'call:end']) {
        onEvent(name, ofCall, (actor, { callId }) => leaveCall(context, actor, callId));
    }
    onEvent('call:mute', ofCall.extend({ muted: z.boolean() }), (actor, input, socket) =>
        setMuted(context, actor, input, socket.id),
    );
    onEvent('call:offer', ofCall, (actor, input, socket) =>
        negotiateAudio(context, actor, 'offer', input, socket.id),
    );
    onEvent('call:answer', ofCall.extend({ sdp: z.string().max(50_000) }), (actor, input, socket) =>
        negotiateAudio(context, actor, 'answer', input, socket.id),
    );
}
