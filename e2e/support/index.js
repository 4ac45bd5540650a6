// Everything that a browser test or a screenshot script imports.
export { expect } from '@playwright/test';
export { fillField, getButton, getRow, pressButton } from './actions';
export { createApiClient } from './api';
export { buildEmployee, buildTeam, createCompany, createTeam, demoSeed, getDate } from './company';
export { test } from './fixtures';
export { waitForMail } from './mail';
export {
  dropFirstPostResponse,
  failRequests,
  openLink,
  relaunchApp,
  setOffline,
  stallRequests,
} from './phone';
export { defineScreenshots } from './screenshots';
export { chooseUploadFiles, openUploadPage } from './uploadPage';
