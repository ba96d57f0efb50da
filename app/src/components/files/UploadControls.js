import { colors } from '../../theme/index.js';
import { RoundButton } from '../common/RoundButton.js';
import { Line } from '../ui/Line.js';

/** The buttons beside an upload: Retry once it has failed, and the one that gives it up. */
export const UploadControls = ({ name, failure, cancelLabel, onRetry, onCancel }) => (
    <Line gap={0}>
        {failure && (
            <RoundButton
                kind="plain"
                icon="refresh"
                color={colors.primary}
                label={`Retry ${name}`}
                onPress={onRetry}
            />
        )}
        <RoundButton kind="plain" icon="close" label={cancelLabel} onPress={onCancel} />
    </Line>
);
