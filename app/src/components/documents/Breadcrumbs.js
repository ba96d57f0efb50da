import { Fragment, useRef } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { PLACE_NAMES } from '../../stores/documents/locations.js';
import { colors, TOUCH_SIZE } from '../../theme/index.js';
import { Icon } from '../common/Icon.js';
import { Touch } from '../common/Touch.js';
import { Type } from '../common/Type.js';

/** The steps `{id, name}` from a place down through `folders`. */
export const trailFrom = (place, folders = []) => [
    { id: place, name: PLACE_NAMES[place] },
    ...folders,
];

/** The steps to a location, or none while its folder is unknown. */
export function trailTo(location, folder) {
    if (folder) return trailFrom(folder.place, [...folder.path, folder]);
    return PLACE_NAMES[location] ? trailFrom(location) : [];
}

/** Each step of `trail` leads to its location, but for the `current` one. */
export const Breadcrumbs = ({ trail, current, onGo }) => {
    const scroller = useRef(null);

    return (
        <ScrollView
            ref={scroller}
            horizontal
            role="navigation"
            aria-label="Path"
            showsHorizontalScrollIndicator={false}
            onContentSizeChange={() => scroller.current?.scrollToEnd({ animated: false })}
            style={styles.scroller}
            contentContainerStyle={styles.trail}
        >
            {trail.map(({ id, name }, index) => (
                <Fragment key={id}>
                    {index > 0 && (
                        <Icon name="chevron-right" size={16} color={colors.textSecondary} />
                    )}
                    {id === current ? (
                        <Type variant="label" lines={1} style={styles.name}>
                            {name}
                        </Type>
                    ) : (
                        <Touch label={`Go to ${name}`} onPress={() => onGo(id)} style={styles.step}>
                            <Type variant="detail" muted lines={1} style={styles.name}>
                                {name}
                            </Type>
                        </Touch>
                    )}
                </Fragment>
            ))}
        </ScrollView>
    );
};

const styles = StyleSheet.create({
    scroller: { flexGrow: 1, flexShrink: 1 },
    trail: { alignItems: 'center', minHeight: TOUCH_SIZE },
    step: {
        minHeight: TOUCH_SIZE,
        minWidth: TOUCH_SIZE,
        alignItems: 'center',
        justifyContent: 'center',
    },
    name: { maxWidth: 180, paddingHorizontal: 2 },
});
