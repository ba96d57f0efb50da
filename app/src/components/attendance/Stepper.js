import { RoundButton } from '../common/RoundButton.js';
import { Type } from '../common/Type.js';
import { Fill, Line } from '../ui/Line.js';

/** A month's or day's name between chevrons. `onStep` is given -1 or 1. */
export const Stepper = ({ title, unit, onStep }) => (
    <Line>
        <RoundButton icon="chevron-left" label={`Previous ${unit}`} onPress={() => onStep(-1)} />
        <Fill>
            <Type variant="section" role="heading" center>
                {title}
            </Type>
        </Fill>
        <RoundButton icon="chevron-right" label={`Next ${unit}`} onPress={() => onStep(1)} />
    </Line>
);
