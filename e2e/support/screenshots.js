// Runs one screenshot script in every selected variant, each on its own copy of the demo company.
import fs from 'node:fs';
import path from 'node:path';
import { expect } from '@playwright/test';
import { createInstance } from 'i18next';
import { createCompany, demoSeed } from './company';
import { test } from './fixtures';
import { checkScreen } from './screenCheck';
import { screenshotDirectory } from './settings';
import { applyVariant, listSelectedVariants } from './variants';

const FRAME_INTERVAL_MS = 150;
const MAX_FRAME_COUNT = 10;

const createTranslator = language => {
  const directory = path.resolve(__dirname, '../../src/i18n', language);
  const namespaces = fs
    .readdirSync(directory)
    .filter(fileName => fileName.endsWith('.json'))
    .map(fileName => [path.parse(fileName).name, require(path.join(directory, fileName))]);
  const i18n = createInstance();
  i18n.init({
    lng: language,
    defaultNS: 'common',
    resources: { [language]: Object.fromEntries(namespaces) },
    interpolation: { escapeValue: false },
  });
  return i18n.t;
};

// React Native animates in JavaScript on the web, so only two equal frames show that it has ended.
export const takeStableScreenshot = async page => {
  let previousFrame = await page.screenshot();
  for (let frameCount = 1; frameCount < MAX_FRAME_COUNT; frameCount++) {
    await page.waitForTimeout(FRAME_INTERVAL_MS);
    const frame = await page.screenshot();
    if (frame.equals(previousFrame)) {
      break;
    }
    previousFrame = frame;
  }
  return previousFrame;
};

const writeScreenshot = async (page, filePath) => {
  fs.mkdirSync(path.dirname(filePath), { recursive: true });
  fs.writeFileSync(filePath, await takeStableScreenshot(page));
};

/**
 * Declares a screenshot script. It receives:
 * - openAs('maya.okafor', '/open/holidays'): a signed-in page; pass null to stay signed out
 * - capture(page, 'holidays-list'): checks the screen and writes screenshots/<variant>/holidays-list.png
 * - t('leave:title'): the app's text in the variant's language
 * - company: the result of createCompany
 * `seed` replaces top-level keys of dev/seed.json: { leaveRequests: [] } gives the empty state.
 */
export const defineScreenshots = (title, runScript, seed = {}) => {
  for (const variant of listSelectedVariants()) {
    test(`${title} (${variant.name})`, async ({ openApp }, { project }) => {
      const { writesImages } = project.metadata;
      const company = await createCompany(applyVariant({ ...demoSeed, ...seed }, variant));
      const device = {
        deviceScaleFactor: writesImages ? 2 : 1,
        reducedMotion: 'reduce',
        ...variant.device,
      };
      const settings = { device: 'iphone', ...variant.settings };

      const openAs = (employeeKey, link) =>
        openApp(employeeKey && company.employees[employeeKey], { link, device, settings });

      const capture = async (page, name) => {
        // A phone has no pointer that would leave a control in its hover state.
        await page.mouse.move(0, 0);
        if (writesImages) {
          await writeScreenshot(page, path.join(screenshotDirectory, variant.name, `${name}.png`));
        }
        // A soft assertion lets the script continue, so one run reports every screen.
        expect.soft(await checkScreen(page), `faults on ${name}`).toEqual([]);
      };

      await runScript({ openAs, capture, company, t: createTranslator(variant.language) });
    });
  }
};
