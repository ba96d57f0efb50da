import { StyleSheet } from 'react-native';
import { checklistText, MAX_CHECKLIST_ITEMS } from '../../../../domain/tasks.js';
import { useAction } from '../../hooks/useAction.js';
import { useWorkspace } from '../../hooks/useWorkspace.js';
import { colors, tones, TOUCH_SIZE } from '../../theme/index.js';
import { newKey } from '../../utils/keys.js';
import { Icon } from '../common/Icon.js';
import { QuickEntry } from '../common/QuickEntry.js';
import { RoundButton } from '../common/RoundButton.js';
import { Touch } from '../common/Touch.js';
import { Type } from '../common/Type.js';
import { Group } from '../ui/Group.js';
import { Line } from '../ui/Line.js';
import { toast } from '../ui/toast.js';
import { checklistProgress } from './looks.js';

const Item = ({ item, readOnly, onChange }) => {
    const { id, text, done } = item;
    const [toggle] = useAction(() => onChange({ id, done: !done }));
    const [remove] = useAction(async () => {
        await onChange({ id, removed: true });
        toast.info('Item removed', { title: 'Undo', onPress: () => onChange(item) });
    });

    return (
        <Line gap={0} style={styles.item}>
            <Touch
                role="checkbox"
                label={text}
                aria-checked={done}
                disabled={readOnly}
                onPress={toggle}
                style={styles.tick}
            >
                <Icon
                    name={done ? 'checkbox-marked' : 'checkbox-blank-outline'}
                    color={done ? tones.success.tint : colors.textSecondary}
                />
                <Type variant="reading" muted={done} style={[styles.text, done && styles.done]}>
                    {text}
                </Type>
            </Touch>
            {!readOnly && (
                <RoundButton kind="plain" icon="close" label={`Remove ${text}`} onPress={remove} />
            )}
        </Line>
    );
};

export const Checklist = ({ task }) => {
    const { tasks } = useWorkspace();
    const { checklist } = task;
    const readOnly = task.status === 'cancelled';
    const change = (item) => tasks.edit(task, { checklist: [item] });

    if (readOnly && !checklist.length) return null;
    return (
        <Group
            title="Checklist"
            icon="format-list-checks"
            tone="violet"
            action={checklist.length > 0 && <Type muted>{checklistProgress(task)}</Type>}
        >
            {checklist.map((item) => (
                <Item key={item.id} item={item} readOnly={readOnly} onChange={change} />
            ))}
            {!readOnly && checklist.length < MAX_CHECKLIST_ITEMS && (
                <QuickEntry
                    schema={checklistText}
                    name="text"
                    label="Add an item"
                    action={{ icon: 'plus', label: 'Add item' }}
                    onAdd={(text) => change({ id: newKey(), text })}
                />
            )}
        </Group>
    );
};

const styles = StyleSheet.create({
    item: { paddingRight: 4, borderBottomWidth: 1, borderBottomColor: colors.divider },
    tick: {
        flex: 1,
        flexDirection: 'row',
        alignItems: 'center',
        gap: 10,
        minHeight: TOUCH_SIZE,
        paddingVertical: 12,
        paddingLeft: 14,
    },
    text: { flex: 1 },
    done: { textDecorationLine: 'line-through' },
});
