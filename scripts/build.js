import { buildBrowserApp } from './support/prepare.js';

buildBrowserApp();
