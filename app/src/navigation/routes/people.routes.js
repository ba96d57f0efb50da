import { DirectoryScreen } from '../../screens/people/DirectoryScreen.js';

export const peopleRoutes = [
    {
        name: 'Directory',
        path: 'directory',
        component: DirectoryScreen,
        tab: { position: 9, icon: 'account-multiple-outline', activeIcon: 'account-multiple' },
    },
];
