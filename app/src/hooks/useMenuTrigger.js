import { useState } from 'react';

/**
 * The ways to open something's menu. `area` goes on its outer view and takes the right click,
 * `button` on a menu button, which is to be drawn only while `revealed` by a pointer or by focus.
 */
export function useMenuTrigger(open) {
    const [hovered, setHovered] = useState(false);
    const [focused, setFocused] = useState(false);

    return {
        revealed: hovered || focused,
        area: {
            onPointerEnter: ({ nativeEvent }) => setHovered(nativeEvent.pointerType === 'mouse'),
            onPointerLeave: () => setHovered(false),
            onContextMenu(event) {
                event.preventDefault();
                open();
            },
        },
        button: {
            onPress: open,
            onFocus: () => setFocused(true),
            onBlur: () => setFocused(false),
        },
    };
}
