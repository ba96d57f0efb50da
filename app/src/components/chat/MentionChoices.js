import { ScrollView, StyleSheet } from 'react-native';
import { colors, space, TOUCH_SIZE } from '../../theme/index.js';
import { Touch } from '../common/Touch.js';
import { Type } from '../common/Type.js';
import { Avatar, PersonAvatar } from '../ui/Avatar.js';

export const MentionChoices = ({ choices, onPick }) => (
    <ScrollView keyboardShouldPersistTaps="always" style={styles.list}>
        {choices.map((choice) => {
            const { id, person } = choice;
            return (
                <Touch
                    key={id}
                    label={`Mention ${person?.fullName ?? 'everyone'}`}
                    onPress={() => onPick(choice)}
                    style={styles.choice}
                >
                    {person ? (
                        <PersonAvatar person={person} size={30} />
                    ) : (
                        <Avatar id={id} icon="at" size={30} />
                    )}
                    <Type variant="rowTitle" lines={1} style={styles.name}>
                        {person?.fullName ?? '@all'}
                    </Type>
                    <Type variant="detail" muted lines={1} style={styles.detail}>
                        {person?.username ?? 'Everyone in this group'}
                    </Type>
                </Touch>
            );
        })}
    </ScrollView>
);

const styles = StyleSheet.create({
    list: {
        flexGrow: 0,
        maxHeight: TOUCH_SIZE * 3.5,
        borderBottomWidth: 1,
        borderBottomColor: colors.divider,
    },
    choice: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: 10,
        minHeight: TOUCH_SIZE,
        paddingHorizontal: space.page,
    },
    name: { flexShrink: 1 },
    detail: { flexShrink: 2 },
});
