import debounce from 'lodash.debounce';
import { useCallback, useEffect, useRef, useState } from 'react';
import { useOnline, useWorkspace } from './useWorkspace.js';

/** Who has read and confirmed a message, loaded again as they do: `{info, failure, reload}`. */
export function useMessageInfo({ id, conversationId, confirmedIds }) {
    const { chat, realtime } = useWorkspace();
    const online = useOnline();
    const [result, setResult] = useState({});
    const latest = useRef(0);

    const reload = useCallback(async () => {
        const request = (latest.current += 1);
        const outcome = await chat.messageInfo(id).then(
            (info) => ({ info, failure: null }),
            (failure) => ({ failure }),
        );
        if (request === latest.current) setResult((old) => ({ ...old, ...outcome }));
    }, [chat, id]);

    useEffect(() => void reload(), [reload, online, confirmedIds]);
    useEffect(() => {
        const soon = debounce(reload, 300, { maxWait: 2000 });
        const stop = realtime.on('message:read', (read) => {
            if (read.conversationId === conversationId) soon();
        });
        return () => {
            stop();
            soon.cancel();
        };
    }, [realtime, reload, conversationId]);

    return { ...result, reload };
}
