export { default as approvals } from './approvals.json';
export { default as auth } from './auth.json';
export { default as common } from './common.json';
export { default as home } from './home.json';
export { default as leave } from './leave.json';
export { default as outbox } from './outbox.json';
export { default as profile } from './profile.json';
export { default as ui } from './ui.json';
