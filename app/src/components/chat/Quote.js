import { StyleSheet, View } from 'react-native';
import { useSenderName } from '../../hooks/useChat.js';
import { colors, radius, TOUCH_SIZE } from '../../theme/index.js';
import { Touch } from '../common/Touch.js';
import { Type } from '../common/Type.js';
import { useMessageActions } from './messageActions.js';
import { summaryOf } from './summary.js';

export const Quote = ({ title, text, lines = 2, style }) => (
    <View style={[styles.quote, style]}>
        <Type variant="label" lines={1}>
            {title}
        </Type>
        <Type variant="detail" color={colors.textSoft} lines={lines}>
            {text}
        </Type>
    </View>
);

export const BubbleQuote = ({ message }) => {
    const { jumpTo, openMenu } = useMessageActions();
    const { quote } = message;
    const name = useSenderName(quote?.senderId);
    if (!quote) return <Quote title="Reply" text="A message from before you joined" />;

    const { text } = summaryOf(quote);
    return (
        <Touch
            label={`Go to the quoted message. ${name}: ${text}`}
            onPress={() => jumpTo(quote.id)}
            onLongPress={() => openMenu(message)}
        >
            <Quote title={name} text={text} />
        </Touch>
    );
};

const styles = StyleSheet.create({
    quote: {
        minHeight: TOUCH_SIZE,
        justifyContent: 'center',
        paddingHorizontal: 8,
        paddingVertical: 4,
        borderRadius: radius.tile - 2,
        borderLeftWidth: 3,
        borderLeftColor: colors.primaryBright,
        backgroundColor: colors.primaryPale,
    },
});
