// Checks the visible screen for accessibility and layout faults.
import AxeBuilder from '@axe-core/playwright';
import { listLayoutFindings } from './layoutFindings';

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'];

const DISABLED_RULES = [
  // These describe the preview's HTML page, which a phone does not have.
  'bypass',
  'document-title',
  'html-has-lang',
  'meta-viewport',
  // A phone scrolls by touch and by screen reader gestures, which need no keyboard focus.
  'scrollable-region-focusable',
];

const IDLE_FRAME_COUNT = 6;

// React Native animates in JavaScript on the web, so an animation shows as changes to the DOM.
const waitUntilSettled = page =>
  page.evaluate(async requiredFrameCount => {
    await document.fonts.ready;
    let idleFrameCount = 0;
    const isSpinner = ({ target }) => target.parentElement?.closest('[role=progressbar]');
    const observer = new window.MutationObserver(mutations => {
      if (!mutations.every(isSpinner)) {
        idleFrameCount = 0;
      }
    });
    observer.observe(document.body, { subtree: true, childList: true, attributes: true });
    while (idleFrameCount < requiredFrameCount) {
      await new Promise(requestAnimationFrame);
      const isAnimating = document.getAnimations().some(({ playState }) => playState === 'running');
      idleFrameCount = isAnimating ? 0 : idleFrameCount + 1;
    }
    observer.disconnect();
  }, IDLE_FRAME_COUNT);

const listAxeFindings = async page => {
  const { violations } = await new AxeBuilder({ page })
    // The default mode opens a second page for each analysis, which only cross-origin frames need.
    .setLegacyMode()
    .options({ iframes: false, resultTypes: ['violations'] })
    .withTags(WCAG_TAGS)
    .disableRules(DISABLED_RULES)
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => {
      const element = html.replace(/ (class|style)="[^"]*"/g, '');
      return `${id}: ${element} ${failureSummary.split('\n')[1].trim()}`;
    }),
  );
};

const listFindings = async page => {
  await waitUntilSettled(page);
  return [...(await page.evaluate(listLayoutFindings)), ...(await listAxeFindings(page))];
};

/** Resolves to a line for each fault. */
export const checkScreen = async page => {
  const findings = await listFindings(page);
  if (findings.length === 0) {
    return findings;
  }
  // A toast can start to fade during a check, so a finding counts only if it is found twice.
  const repeatedFindings = await listFindings(page);
  return [...new Set(findings)].filter(finding => repeatedFindings.includes(finding));
};
