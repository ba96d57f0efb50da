import { callRoutes } from './calls.routes.js';
import { chatRoutes } from './chat.routes.js';
import { documentRoutes } from './documents.routes.js';
import { fileRoutes } from './files.routes.js';
import { peopleRoutes } from './people.routes.js';
import { signingRoutes } from './signing.routes.js';
import { workRoutes } from './work.routes.js';

// Each entry is a screen, `{name, path, component, options?}`; a tab, which also has `tab:
// {position, icon, activeIcon, useCount?}`; or `{overlay}`, a component that is always mounted.
const entries = [
    ...workRoutes,
    ...chatRoutes,
    ...documentRoutes,
    ...fileRoutes,
    ...signingRoutes,
    ...callRoutes,
    ...peopleRoutes,
];

export const tabs = entries
    .filter(({ tab }) => tab)
    .sort((a, b) => a.tab.position - b.tab.position);
export const stackScreens = entries.filter(({ name, tab }) => name && !tab);
export const overlays = entries.map(({ overlay }) => overlay).filter(Boolean);
