import { StyleSheet, View } from 'react-native';
import { usePeople } from '../../hooks/usePeople.js';
import { colors, space } from '../../theme/index.js';
import { ActionButton } from '../common/ActionButton.js';
import { Type } from '../common/Type.js';
import { PeopleList } from '../people/PeopleList.js';

const NAMES_SHOWN = 6;

/**
 * The directory with ticks for a `useSelection`. `children` are the buttons shown once one is
 * ticked.
 */
export const ColleagueChooser = ({ include, selection: { ids, setIds, toggle }, children }) => {
    const eligible = usePeople().filter(include);
    const chosen = new Set(ids);
    const names = eligible.filter(({ id }) => chosen.has(id)).map(({ fullName }) => fullName);

    const summary = eligible.length > 1 && (
        <View style={styles.summary}>
            <Type variant="detail" muted lines={1} style={styles.grows}>
                {ids.length
                    ? `${ids.length} chosen: ${names.slice(0, NAMES_SHOWN).join(', ')}`
                    : 'Choose one or more'}
            </Type>
            <ActionButton
                kind="text"
                title={ids.length ? 'Choose none' : 'Choose everyone'}
                onPress={() => setIds(ids.length ? [] : eligible.map(({ id }) => id))}
            />
        </View>
    );

    return (
        <>
            <PeopleList include={include} selectedIds={ids} onPress={toggle} header={summary} />
            {ids.length > 0 && <View style={styles.foot}>{children}</View>}
        </>
    );
};

const styles = StyleSheet.create({
    summary: { flexDirection: 'row', alignItems: 'center', marginVertical: -8 },
    grows: { flex: 1 },
    foot: {
        gap: 8,
        paddingHorizontal: space.page,
        paddingVertical: space.gap,
        borderTopWidth: 1,
        borderTopColor: colors.border,
        backgroundColor: colors.card,
    },
});
