import { useImperativeHandle, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { fieldFrame, tones } from '../../theme/index.js';
import { RoundButton } from '../common/RoundButton.js';
import { Type } from '../common/Type.js';

const MIN_POINTS = 3;

const always = () => true;
const never = () => false;
const pointOf = ({ nativeEvent: { locationX, locationY } }) =>
    `${locationX.toFixed(1)} ${locationY.toFixed(1)}`;

/** A place to sign with a finger. `ref.current.read()` gives a PNG in base64, or null if blank. */
export const SignaturePad = ({ ref }) => {
    const svg = useRef(null);
    const [moves, setMoves] = useState([]);
    const add = (move) => setMoves((earlier) => [...earlier, move]);

    useImperativeHandle(ref, () => ({
        read: () =>
            new Promise((resolve) =>
                moves.length < MIN_POINTS ? resolve(null) : svg.current.toDataURL(resolve),
            ),
    }));

    return (
        <View style={fieldFrame}>
            <View
                role="img"
                aria-label="Signature pad"
                style={styles.surface}
                onStartShouldSetResponder={always}
                onResponderTerminationRequest={never}
                onResponderGrant={(event) => {
                    add(`M${pointOf(event)} l0.1 0`);
                    // Keeps a scroll view around it from taking the stroke.
                    return true;
                }}
                onResponderMove={(event) => add(`L${pointOf(event)}`)}
            >
                <View style={styles.paper}>
                    <Svg ref={svg} width="100%" height="100%">
                        {moves.length > 0 && (
                            <Path
                                d={moves.join(' ')}
                                fill="none"
                                stroke={tones.blue.text}
                                strokeWidth={3}
                                strokeLinecap="round"
                                strokeLinejoin="round"
                            />
                        )}
                    </Svg>
                    {!moves.length && (
                        <Type muted center style={styles.hint}>
                            Sign here
                        </Type>
                    )}
                </View>
            </View>
            {moves.length > 0 && (
                <RoundButton
                    icon="eraser"
                    label="Clear the drawing"
                    onPress={() => setMoves([])}
                    style={styles.clear}
                />
            )}
        </View>
    );
};

const styles = StyleSheet.create({
    surface: { height: 150, touchAction: 'none', userSelect: 'none' },
    paper: { flex: 1, pointerEvents: 'none' },
    hint: { position: 'absolute', left: 0, right: 0, top: 64 },
    clear: { position: 'absolute', top: 4, right: 4 },
});
