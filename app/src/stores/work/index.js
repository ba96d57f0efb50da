import { createAttendance } from './attendance.js';
import { createComments } from './comments.js';
import { createCompany, createSites } from './company.js';
import { createNews } from './news.js';
import { createRequests } from './requests.js';
import { createTasks } from './tasks.js';

export function addWork(workspace) {
    workspace.company = createCompany(workspace);
    workspace.sites = createSites(workspace);
    workspace.tasks = createTasks(workspace);
    workspace.attendance = createAttendance(workspace);
    workspace.requests = createRequests(workspace);
    workspace.news = createNews(workspace);
    workspace.comments = createComments(workspace);
}
