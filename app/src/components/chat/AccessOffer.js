import { SwitchRow } from '../ui/Row.js';

export const AccessOffer = ({ value, onChange }) => (
    <SwitchRow
        title="Let them view it"
        detail={
            value
                ? 'Everyone in the chat can open the current version.'
                : 'Whoever has no access yet will see “Restricted file”.'
        }
        value={value}
        onChange={onChange}
    />
);
