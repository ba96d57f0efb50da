import { z } from 'zod';
import { setInFront } from './foreground.js';

export function events(onEvent) {
    onEvent('device:foreground', z.object({ inFront: z.boolean() }), (_, { inFront }, socket) =>
        setInFront(socket, inFront),
    );
}
