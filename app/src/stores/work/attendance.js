import { isOpenShift, locate } from '../../../../domain/attendance.js';
import { newKey } from '../../utils/keys.js';
import { createRecordStore } from '../records.js';

export const PUNCH = 'attendance:punch';
export const SELFIE = 'selfie';
export const PUNCH_TITLES = { checkIn: 'Check-in', checkOut: 'Check-out' };

const ROUTES = { checkIn: '/attendance/check-in', checkOut: '/attendance/check-out' };

/** The latest record that can be checked out of, from records by date. */
export function openShiftIn(days, instant, date) {
    const started = Object.values(days).filter((record) => record.checkInAt);
    const [latest] = started.sort((a, b) => (a.date < b.date ? 1 : -1));
    return isOpenShift(latest, instant, date) ? latest : undefined;
}

/** Records by date, as they will be once the queued punches have been sent. */
export function daysWithQueuedPunches(records, queued, { sites, dateOf }) {
    const days = Object.fromEntries(records.map((record) => [record.date, record]));
    for (const { payload, madeAt } of queued) {
        const { name, position, transferId, photoId } = payload;
        const madeOn = dateOf(madeAt);
        const date = name === 'checkIn' ? madeOn : openShiftIn(days, madeAt, madeOn)?.date;
        if (!date || days[date]?.[`${name}At`]) continue;

        const { site, metres, outside } = locate(position, sites);
        days[date] = {
            ...days[date],
            date,
            sending: true,
            [`${name}At`]: madeAt,
            [`${name}SiteName`]: site?.name,
            [`${name}DistanceM`]: metres,
            [`${name}Outside`]: outside,
            [`${name}PhotoId`]: photoId,
            [`${name}TransferId`]: transferId,
        };
    }
    return days;
}

export function createAttendance(workspace) {
    const { http, sync, outbox, transfers } = workspace;
    let queueing = Promise.resolve();

    async function release(id, photoId) {
        await queueing;
        await outbox.load();
        const item = outbox.getState().items.find((held) => held.id === id);
        if (item) await outbox.rewrite(id, { ...item.payload, transferId: null, photoId });
    }

    transfers.define(SELFIE, {
        onDone: ({ file }, { meta }) => release(meta.punchId, file.id),
        // The server then decides whether the punch counts without one.
        onCancel: ({ meta }) => release(meta.punchId, null),
    });

    outbox.define(PUNCH, {
        describe: ({ name }) => PUNCH_TITLES[name],
        lane: () => PUNCH,
        isReady: ({ transferId }) => !transferId,
        onDiscard: ({ transferId }) => transferId && transfers.cancel(transferId),
        async send({ name, position, photoId }, stamp) {
            await http.post(ROUTES[name], { ...position, photoId, ...stamp });
            await sync.pull();
        },
    });

    async function queuePunch(name, position, selfie) {
        const id = newKey();
        const upload = { tag: SELFIE, target: { purpose: 'selfie' }, meta: { punchId: id } };
        const transfer = selfie && (await transfers.add(selfie, upload));
        await outbox.add(PUNCH, { name, position, transferId: transfer?.id }, { id });
    }

    return {
        ...createRecordStore(workspace, 'attendance'),
        /** `name` is 'checkIn' or 'checkOut', and `selfie` a picked file or nothing. */
        punch(name, position, selfie) {
            const queued = queuePunch(name, position, selfie);
            queueing = queued.catch(() => {});
            return queued;
        },
    };
}
