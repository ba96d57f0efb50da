import { useAction } from '../../hooks/useAction.js';
import { useCompany } from '../../hooks/useCompany.js';
import { useWorkspace } from '../../hooks/useWorkspace.js';
import { PUNCH_TITLES } from '../../stores/work/attendance.js';
import { ActionButton } from '../common/ActionButton.js';
import { capturePosition, captureSelfie } from './capture.js';

// The camera can be left open, and the position must be where the selfie was taken.
const POSITION_LASTS_MS = 60_000;

/** Checks in or out, as `name` says. */
export const PunchButton = ({ name, ...button }) => {
    const { attendance, platform } = useWorkspace();
    const company = useCompany();

    const [punch, busy] = useAction(async () => {
        let position = await capturePosition(platform);
        const foundAt = platform.device.now();
        const photo = position && (await captureSelfie(`${PUNCH_TITLES[name]} selfie`, company));
        if (!photo) return;
        if (platform.device.now() - foundAt > POSITION_LASTS_MS) {
            position = await capturePosition(platform);
        }
        if (position) await attendance.punch(name, position, photo.selfie);
    });

    return (
        <ActionButton
            title={PUNCH_TITLES[name]}
            busy={busy}
            disabled={!company}
            onPress={punch}
            {...button}
        />
    );
};
