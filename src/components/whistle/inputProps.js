// Keeps typed text away from autofill, and from the keyboard's dictionary where the system allows it.
export const CONFIDENTIAL_INPUT_PROPS = {
  autoComplete: 'off',
  autoCorrect: false,
  importantForAutofill: 'no',
  spellCheck: false,
};
