import { useRef, useState } from 'react';
import { toast } from '../components/ui/toast.js';

/** `[run, busy]` for a button: a second tap is ignored while it works, and a failure is shown. */
export function useAction(action) {
    const [busy, setBusy] = useState(false);
    const working = useRef(false);

    async function run(...args) {
        if (working.current) return;
        working.current = true;
        setBusy(true);
        try {
            await action(...args);
        } catch (error) {
            toast.error(error);
        } finally {
            working.current = false;
            setBusy(false);
        }
    }
    return [run, busy];
}
