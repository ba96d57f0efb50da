import { useEffect, useMemo, useState } from 'react';
import { useStore } from 'zustand';
import { endOfDate, wallClock } from '../../../domain/companyTime.js';
import { useWorkspace } from './useWorkspace.js';

const TICK_MS = 30_000;
const UNTIL_FIRST_SYNC = [{ minutes: 0 }];

/** The company with its settings, or undefined before the first sync. */
export const useCompany = () =>
    useStore(useWorkspace().company, ({ byId }) => Object.values(byId)[0]);

/** Dates and times as the company's clocks show them. `now` and `today` move on by themselves. */
export function useCompanyClock() {
    const { device, presence } = useWorkspace().platform;
    const offsets = useCompany()?.utcOffsets ?? UNTIL_FIRST_SYNC;
    const [now, setNow] = useState(device.now);

    useEffect(() => {
        const tick = () => setNow(device.now());
        const timer = setInterval(tick, TICK_MS);
        const stopListening = presence.onForegroundChange(tick);
        return () => {
            clearInterval(timer);
            stopListening();
        };
    }, [device, presence]);

    return useMemo(
        () => ({
            now,
            today: wallClock(offsets, now).date,
            dateOf: (instant) => wallClock(offsets, instant).date,
            timeOf: (instant) => wallClock(offsets, instant).time,
            endOf: (date) => endOfDate(offsets, date),
        }),
        [offsets, now],
    );
}
