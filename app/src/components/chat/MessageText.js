import { Linking, StyleSheet, Text } from 'react-native';
import { findMentions } from '../../../../domain/chatText.js';
import { parseMarkup } from '../../../../domain/markup.js';
import { useWorkspace } from '../../hooks/useWorkspace.js';
import { codeFontFamily, colors, washOf } from '../../theme/index.js';
import { Type } from '../common/Type.js';
import { toast } from '../ui/toast.js';
import { useMessageActions } from './messageActions.js';

const openLink = (href) => (event) => {
    event.preventDefault();
    Linking.openURL(href).catch(() => toast.error('No app on this device opens that link'));
};

function mentionsIn({ body, mentionIds, mentionsAll }, peopleById) {
    if (!mentionIds.length && !mentionsAll) return [];
    return findMentions(body, mentionIds.map((id) => peopleById[id]).filter(Boolean));
}

export const MessageText = ({ message, mine }) => {
    const { people } = useWorkspace();
    const { openMenu } = useMessageActions();
    const runs = parseMarkup(message.body, mentionsIn(message, people.getState().byId));

    return (
        <Type variant="reading" color={mine ? colors.onPrimary : colors.text}>
            {runs.map(({ text, bold, italic, code, href, mention }, index) => (
                <Text
                    key={index}
                    style={[
                        (bold || mention) && styles.bold,
                        italic && styles.italic,
                        code && [styles.code, mine && styles.codeOnPrimary],
                        href && styles.link,
                        (href || mention) && !mine && styles.accent,
                    ]}
                    {...(href && {
                        role: 'link',
                        href,
                        onPress: openLink(href),
                        onLongPress: () => openMenu(message),
                    })}
                >
                    {text}
                </Text>
            ))}
        </Type>
    );
};

const styles = StyleSheet.create({
    bold: { fontWeight: '700' },
    italic: { fontStyle: 'italic' },
    code: { fontFamily: codeFontFamily, fontSize: 14, backgroundColor: colors.divider },
    codeOnPrimary: { backgroundColor: washOf(colors.night) },
    link: { textDecorationLine: 'underline' },
    accent: { color: colors.primary },
});
