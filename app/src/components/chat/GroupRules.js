import { SwitchRow } from '../ui/Row.js';

/** A group's two switches. `onChange` gets the one that changed, as an object. */
export const GroupRules = ({ historyVisible, adminsOnly, onChange }) => (
    <>
        <SwitchRow
            icon="history"
            tone="cyan"
            title="Share history"
            detail={
                historyVisible
                    ? 'Newcomers can read earlier messages.'
                    : 'Newcomers read from when they join.'
            }
            value={historyVisible}
            onChange={(value) => onChange({ historyVisible: value })}
        />
        <SwitchRow
            icon="bullhorn-outline"
            tone="warning"
            title="Only admins post"
            detail={adminsOnly ? 'Others read, react and confirm.' : 'Every member can post.'}
            value={adminsOnly}
            onChange={(value) => onChange({ adminsOnly: value })}
        />
    </>
);
