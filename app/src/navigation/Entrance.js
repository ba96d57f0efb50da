import { useStore } from 'zustand';
import { useClient, WorkspaceContext } from '../hooks/useWorkspace.js';
import { OwnPasswordScreen } from '../screens/auth/OwnPasswordScreen.js';
import { SignInScreen } from '../screens/auth/SignInScreen.js';
import { WorkspaceNavigator } from './WorkspaceNavigator.js';

/** Chooses between signing in and the signed-in app. */
export const Entrance = () => {
    const { ready, workspace, issued } = useStore(useClient());

    if (!ready) return null;
    if (!workspace) return issued ? <OwnPasswordScreen /> : <SignInScreen />;
    return (
        <WorkspaceContext value={workspace}>
            <WorkspaceNavigator />
        </WorkspaceContext>
    );
};
