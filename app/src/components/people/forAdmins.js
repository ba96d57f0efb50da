import { useMe } from '../../hooks/usePeople.js';
import { Page } from '../ui/Page.js';
import { Placeholder } from '../ui/Placeholder.js';

/** A screen that a link can lead anyone to, but whose form only an admin could send. */
export const forAdmins = (Screen) =>
    function AdminScreen(props) {
        return useMe().role === 'admin' ? (
            <Screen {...props} />
        ) : (
            <Page title="For admins">
                <Placeholder
                    icon="shield-account-outline"
                    title="Only an admin can do this"
                    text="You can find one in the Directory."
                />
            </Page>
        );
    };
