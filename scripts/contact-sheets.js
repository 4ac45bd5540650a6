// Joins captured screens into screenshots/sheets/<n>.png for review.
// Usage: node scripts/contact-sheets.js [pattern], matched against "<variant>/<name>.png".
const fs = require('node:fs');
const path = require('node:path');
const { chromium } = require('@playwright/test');
const { launchOptions, screenshotDirectory } = require('../e2e/support/settings');

const SCREENS_PER_SHEET = 6;
const STYLE = `
  body { display: inline-flex; align-items: start; gap: 16px; margin: 0; padding: 16px;
    background: #d5d9e0; font: 600 16px sans-serif; }
  figure { margin: 0; }
  img { display: block; margin-top: 8px; zoom: 0.5; }`;

const sheetDirectory = path.join(screenshotDirectory, 'sheets');

// Sorting by name puts the variants of one screen side by side.
const listCaptures = pattern =>
  fs
    .readdirSync(screenshotDirectory, { recursive: true })
    .filter(filePath => filePath.endsWith('.png') && pattern.test(filePath))
    .sort((first, second) => path.basename(first).localeCompare(path.basename(second)));

const renderFigure = filePath => {
  const image = fs.readFileSync(path.join(screenshotDirectory, filePath), 'base64');
  return `<figure>${filePath}<img src="data:image/png;base64,${image}"></figure>`;
};

const writeSheets = async pattern => {
  fs.rmSync(sheetDirectory, { recursive: true, force: true });
  const filePaths = listCaptures(pattern);
  const browser = await chromium.launch(launchOptions);
  const page = await browser.newPage({ viewport: { width: 2500, height: 1000 } });
  for (let index = 0; index < filePaths.length; index += SCREENS_PER_SHEET) {
    const figures = filePaths.slice(index, index + SCREENS_PER_SHEET).map(renderFigure);
    const sheetPath = path.join(sheetDirectory, `${index / SCREENS_PER_SHEET + 1}.png`);
    await page.setContent(`<!doctype html><style>${STYLE}</style>${figures.join('')}`);
    await page.locator('body').screenshot({ path: sheetPath });
    console.log(sheetPath);
  }
  await browser.close();
};

writeSheets(new RegExp(process.argv[2] ?? ''));
