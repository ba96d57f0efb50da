import { useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSteadyCallback } from '../../hooks/useSteadyCallback.js';
import { watchDrops } from '../../platform/files/drops.js';
import { colors, radius, space } from '../../theme/index.js';
import { StatusBadge } from '../ui/Badges.js';
import { toast } from '../ui/toast.js';
import { handOnWithinLimit } from './withinLimit.js';

/**
 * Takes files dropped on its children, where the device has such a thing; of nested zones, the
 * innermost does. An `outlined` one is the size of its children, and shows no `label`.
 */
export const DropZone = ({
    onDrop,
    label = 'Drop files to upload',
    outlined,
    disabled,
    children,
}) => {
    const view = useRef(null);
    const [isHovered, setHovered] = useState(false);

    const take = useSteadyCallback((picked, { hadFolders }) => {
        if (hadFolders) toast.error('A folder cannot be dropped. Open it and drop its files.');
        handOnWithinLimit(picked, onDrop).catch(toast.error);
    });
    useEffect(() => {
        if (disabled) return undefined;
        return watchDrops(view.current, { onHover: setHovered, onDrop: take });
    }, [disabled, take]);

    return (
        <View ref={view} style={!outlined && styles.zone}>
            {children}
            {isHovered && (
                <View style={styles.outline}>
                    {!outlined && (
                        <StatusBadge
                            tone="primary"
                            icon="tray-arrow-up"
                            text={label}
                            style={styles.label}
                        />
                    )}
                </View>
            )}
        </View>
    );
};

const styles = StyleSheet.create({
    zone: { flex: 1 },
    outline: {
        position: 'absolute',
        inset: 2,
        alignItems: 'center',
        justifyContent: 'flex-end',
        pointerEvents: 'none',
        borderWidth: 2,
        borderStyle: 'dashed',
        borderRadius: radius.card,
        borderColor: colors.primaryBright,
    },
    label: { margin: space.page, paddingVertical: 10, paddingHorizontal: space.page },
});
