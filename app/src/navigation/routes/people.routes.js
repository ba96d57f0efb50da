import { forAdmins } from '../../components/people/forAdmins.js';
import { AccountScreen } from '../../screens/people/AccountScreen.js';
import { AuditScreen } from '../../screens/people/AuditScreen.js';
import { ColleagueScreen } from '../../screens/people/ColleagueScreen.js';
import { DevicesScreen } from '../../screens/people/DevicesScreen.js';
import { DirectoryScreen } from '../../screens/people/DirectoryScreen.js';
import { OutboxScreen } from '../../screens/people/OutboxScreen.js';
import { ProfileScreen } from '../../screens/people/ProfileScreen.js';

export const peopleRoutes = [
    { name: 'Profile', path: 'profile', component: ProfileScreen },
    { name: 'Directory', path: 'directory', component: DirectoryScreen },
    { name: 'Colleague', path: 'directory/:id', component: ColleagueScreen },
    { name: 'Account', path: 'account/:id?', component: forAdmins(AccountScreen) },
    { name: 'Devices', path: 'devices', component: DevicesScreen },
    { name: 'Audit', path: 'audit', component: forAdmins(AuditScreen) },
    { name: 'Outbox', path: 'unsent', component: OutboxScreen },
];
