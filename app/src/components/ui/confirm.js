import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { create } from 'zustand';
import { colors, space } from '../../theme/index.js';
import { ActionButton } from '../common/ActionButton.js';
import { Type } from '../common/Type.js';
import { Sheet } from './Sheet.js';

const useQuestion = create(() => ({ question: null }));

/** Asks `{title, text?, action, danger?}`, and resolves with whether the action was chosen. */
export function confirm(question) {
    withdraw();
    return new Promise((resolve) => useQuestion.setState({ question: { ...question, resolve } }));
}

function withdraw() {
    useQuestion.getState().question?.resolve(false);
    useQuestion.setState({ question: null });
}

export const ConfirmHost = () => {
    const { question } = useQuestion();
    // A question left open at the end of a sign-in is not for whoever signs in next.
    useEffect(() => withdraw, []);
    if (!question) return null;

    const answer = (chosen) => () => {
        useQuestion.setState({ question: null });
        question.resolve(chosen);
    };
    return (
        <Sheet title={question.title} onClose={answer(false)}>
            {question.text ? (
                <Type variant="reading" color={colors.textSoft}>
                    {question.text}
                </Type>
            ) : null}
            <View style={styles.buttons}>
                <ActionButton
                    kind="outline"
                    title="Cancel"
                    onPress={answer(false)}
                    style={styles.button}
                />
                <ActionButton
                    kind={question.danger ? 'danger' : 'primary'}
                    title={question.action}
                    onPress={answer(true)}
                    style={styles.button}
                />
            </View>
        </Sheet>
    );
};

const styles = StyleSheet.create({
    buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.gap },
    button: { flexGrow: 1, minWidth: '45%' },
});
