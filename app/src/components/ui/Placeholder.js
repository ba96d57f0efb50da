import { StyleSheet, View } from 'react-native';
import { OFFLINE } from '../../../../domain/errors.js';
import { ActionButton } from '../common/ActionButton.js';
import { Spinner } from '../common/Spinner.js';
import { Type } from '../common/Type.js';
import { IconTile } from './IconTile.js';

/** Stands where there is nothing to show, and says what to do. `action` is `{title, onPress}`. */
export const Placeholder = ({ icon, tone, title, text, action }) => (
    <View style={styles.placeholder}>
        <IconTile icon={icon} tone={tone} size={64} />
        <Type variant="section" center style={styles.title}>
            {title}
        </Type>
        {text ? (
            <Type variant="reading" muted center>
                {text}
            </Type>
        ) : null}
        {action && <ActionButton {...action} style={styles.action} />}
    </View>
);

/** Why something could not be loaded, and a way to try again. */
export const FailurePlaceholder = ({ failure, onRetry }) => {
    const look =
        failure.code === OFFLINE
            ? {
                  icon: 'cloud-off-outline',
                  tone: 'neutral',
                  title: 'Not on this device yet',
                  text: 'It will load when you are back online.',
              }
            : {
                  icon: 'alert-circle-outline',
                  tone: 'error',
                  title: 'Could not load this',
                  text: failure.message,
              };
    return (
        <Placeholder
            {...look}
            action={onRetry && { title: 'Try again', kind: 'soft', onPress: onRetry }}
        />
    );
};

/** Stands for what has not loaded: a spinner, until there is a `failure`. */
export const NotLoaded = ({ failure, onRetry }) =>
    failure ? <FailurePlaceholder failure={failure} onRetry={onRetry} /> : <Spinner />;

const styles = StyleSheet.create({
    placeholder: { alignItems: 'center', gap: 6, paddingHorizontal: 24, paddingVertical: 48 },
    title: { marginTop: 10 },
    action: { marginTop: 12 },
});
