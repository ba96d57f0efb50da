import { forAdmins } from '../../components/people/forAdmins.js';
import { AttendanceScreen } from '../../screens/attendance/AttendanceScreen.js';
import { ColleagueAttendanceScreen } from '../../screens/attendance/ColleagueAttendanceScreen.js';
import { CompanySettingsScreen } from '../../screens/company/CompanySettingsScreen.js';
import { SiteScreen } from '../../screens/company/SiteScreen.js';
import { SitesScreen } from '../../screens/company/SitesScreen.js';
import { HomeScreen } from '../../screens/home/HomeScreen.js';
import { NewsScreen } from '../../screens/news/NewsScreen.js';
import { PostEditScreen } from '../../screens/news/PostEditScreen.js';
import { PostScreen } from '../../screens/news/PostScreen.js';
import { ApprovalsScreen } from '../../screens/requests/ApprovalsScreen.js';
import { RequestEditScreen } from '../../screens/requests/RequestEditScreen.js';
import { RequestScreen } from '../../screens/requests/RequestScreen.js';
import { TaskDashboardScreen } from '../../screens/tasks/TaskDashboardScreen.js';
import { TaskEditScreen } from '../../screens/tasks/TaskEditScreen.js';
import { TaskScreen } from '../../screens/tasks/TaskScreen.js';
import { TasksScreen } from '../../screens/tasks/TasksScreen.js';

export const workRoutes = [
    {
        name: 'Home',
        path: 'home',
        component: HomeScreen,
        tab: { position: 1, icon: 'home-outline', activeIcon: 'home' },
    },
    {
        name: 'Tasks',
        path: 'tasks',
        component: TasksScreen,
        tab: { position: 4, icon: 'checkbox-marked-circle-outline', activeIcon: 'check-circle' },
    },
    {
        name: 'News',
        path: 'news',
        component: NewsScreen,
        tab: { position: 5, icon: 'newspaper-variant-outline', activeIcon: 'newspaper-variant' },
    },
    { name: 'Task', path: 'tasks/:id', component: TaskScreen },
    { name: 'TaskEdit', path: 'write-task', component: TaskEditScreen },
    { name: 'TaskDashboard', path: 'dashboard', component: TaskDashboardScreen },
    { name: 'Attendance', path: 'attendance', component: AttendanceScreen },
    { name: 'ColleagueAttendance', path: 'attendance/:id', component: ColleagueAttendanceScreen },
    { name: 'Approvals', path: 'approvals', component: ApprovalsScreen },
    { name: 'Request', path: 'requests/:id', component: RequestScreen },
    { name: 'RequestEdit', path: 'write-request', component: RequestEditScreen },
    { name: 'Post', path: 'news/:id', component: PostScreen },
    { name: 'PostEdit', path: 'write-post', component: forAdmins(PostEditScreen) },
    { name: 'Sites', path: 'sites', component: SitesScreen },
    { name: 'Site', path: 'site', component: forAdmins(SiteScreen) },
    { name: 'CompanySettings', path: 'company', component: forAdmins(CompanySettingsScreen) },
];
