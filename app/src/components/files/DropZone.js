import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { watchDrops } from '../../platform/files/drops.js';
import { colors, radius } from '../../theme/index.js';
import { Placeholder } from '../ui/Placeholder.js';
import { toast } from '../ui/toast.js';
import { handOnWithinLimit } from './withinLimit.js';

/** Takes files dropped on its children, where the device has such a thing. */
export const DropZone = ({ onDrop, label = 'Drop files to upload', disabled, children }) => {
    const view = useRef(null);
    const [isHovered, setHovered] = useState(false);

    const take = useEffectEvent((picked, { hadFolders }) => {
        if (hadFolders) toast.error('A folder cannot be dropped. Open it and drop its files.');
        handOnWithinLimit(picked, onDrop).catch(toast.error);
    });
    useEffect(() => {
        if (disabled) return undefined;
        return watchDrops(view.current, { onHover: setHovered, onDrop: (...args) => take(...args) });
    }, [disabled]);

    return (
        <View ref={view} style={styles.zone}>
            {children}
            {isHovered && (
                <View style={styles.invitation}>
                    <Placeholder icon="tray-arrow-up" title={label} />
                </View>
            )}
        </View>
    );
};

const styles = StyleSheet.create({
    zone: { flex: 1 },
    invitation: {
        position: 'absolute',
        inset: 8,
        justifyContent: 'center',
        pointerEvents: 'none',
        borderWidth: 2,
        borderStyle: 'dashed',
        borderRadius: radius.card,
        borderColor: colors.primaryBright,
        backgroundColor: colors.primaryPale,
    },
});
