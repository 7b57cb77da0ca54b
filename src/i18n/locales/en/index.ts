export { auth } from './auth';
export { billing } from './billing';
export { common } from './common';
export { errors } from './errors';
export { settings } from './settings';
export { tags } from './tags';
export { workspaces } from './workspaces';
