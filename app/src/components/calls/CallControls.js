import { StyleSheet, View } from 'react-native';
import { isLive } from '../../../../domain/calls.js';
import { useCallAction, useCalls } from '../../hooks/useCallAction.js';
import { useWorkspace } from '../../hooks/useWorkspace.js';
import { colors, space, tones } from '../../theme/index.js';
import { Icon } from '../common/Icon.js';
import { Touch } from '../common/Touch.js';
import { Type } from '../common/Type.js';

const LOOKS = {
    plain: { ground: colors.divider, ink: colors.text },
    on: { ground: colors.primary, ink: colors.onPrimary },
    accept: { ground: tones.success.text, ink: colors.onPrimary },
    end: { ground: colors.danger, ink: colors.onPrimary },
};

const Control = ({ icon, label, look = 'plain', ...touch }) => (
    <Touch label={label} style={styles.control} {...touch}>
        <View style={[styles.disc, { backgroundColor: LOOKS[look].ground }]}>
            <Icon name={icon} size={28} color={LOOKS[look].ink} />
        </View>
        <Type variant="label" center>
            {label}
        </Type>
    </Touch>
);

const Toggle = ({ on, onChange, ...control }) => (
    <Control
        {...control}
        role="switch"
        aria-checked={on}
        look={on ? 'on' : 'plain'}
        onPress={() => onChange(!on)}
    />
);

/** `own` is this device's part in the call, if it has one. */
export const CallControls = ({ call, own, onOpenChat }) => {
    const { calls } = useWorkspace();
    const isRinging = useCalls(({ incomingId }) => incomingId === call.id);
    const { onPress: enter } = useCallAction(call.conversationId);
    const leave = () => calls.leave(call.id);
    const enterLabel = isLive(call) ? 'Join' : 'Call back';

    return (
        <View style={styles.controls}>
            {own ? (
                <>
                    <Toggle
                        label="Mute"
                        icon={own.muted ? 'microphone-off' : 'microphone'}
                        on={own.muted}
                        onChange={calls.setMuted}
                    />
                    <Toggle
                        label="Speaker"
                        icon="volume-high"
                        on={own.speaker}
                        onChange={calls.setSpeaker}
                    />
                    <Control label="Hang up" icon="phone-hangup" look="end" onPress={leave} />
                </>
            ) : (
                <>
                    {isRinging ? (
                        <Control label="Decline" icon="phone-hangup" look="end" onPress={leave} />
                    ) : (
                        <Control label="Open chat" icon="chat-outline" onPress={onOpenChat} />
                    )}
                    <Control
                        label={isRinging ? 'Accept' : enterLabel}
                        icon="phone"
                        look="accept"
                        onPress={enter}
                    />
                </>
            )}
        </View>
    );
};

const styles = StyleSheet.create({
    controls: {
        flexDirection: 'row',
        justifyContent: 'space-evenly',
        paddingVertical: space.page + 8,
        borderTopWidth: 1,
        borderTopColor: colors.border,
        backgroundColor: colors.card,
    },
    control: { alignItems: 'center', gap: 6, minWidth: 80 },
    disc: {
        width: 64,
        height: 64,
        borderRadius: 32,
        alignItems: 'center',
        justifyContent: 'center',
    },
});
