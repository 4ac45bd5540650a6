// Finds what an action re-rendered. A text that React skips keeps its props object.
import { screen } from '@testing-library/react-native';

// Icons are texts too, with one character each.
const WORD_PATTERN = /[\p{L}\p{N}]/u;

/** Resolves to the texts that were on screen before `runAction`, and that it rendered again. */
export const listRerenderedTexts = async runAction => {
  const listTexts = () => screen.queryAllByText(WORD_PATTERN, { includeHiddenElements: true });
  const propsByElement = new Map(listTexts().map(element => [element, element.props]));
  await runAction();
  return listTexts()
    .filter(element => propsByElement.has(element) && propsByElement.get(element) !== element.props)
    .map(element => element.children.join(''));
};
