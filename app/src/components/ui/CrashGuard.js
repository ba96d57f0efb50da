import { Component } from 'react';
import { StyleSheet, View } from 'react-native';
import { Placeholder } from './Placeholder.js';

/** Keeps a fault in its content from closing the app. `onLeave` takes the user somewhere else. */
export class CrashGuard extends Component {
    state = { crashed: false };

    static getDerivedStateFromError() {
        return { crashed: true };
    }

    recover = () => {
        this.props.onLeave?.();
        this.setState({ crashed: false });
    };

    render() {
        if (!this.state.crashed) return this.props.children;
        return (
            <View style={styles.screen}>
                <Placeholder
                    icon="alert-circle-outline"
                    tone="error"
                    title="This screen stopped working"
                    text="Your drafts and unsent items are safe."
                    action={{ title: 'Go back', onPress: this.recover }}
                />
            </View>
        );
    }
}

const styles = StyleSheet.create({ screen: { flexGrow: 1, justifyContent: 'center' } });
