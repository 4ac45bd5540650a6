// Keeps the session's tokens in the keychain, with a copy in memory for synchronous reads.

export const TOKENS_KEY = 'tokens';
export const INSTALL_MARKER_KEY = 'hasLaunched';

export const createTokenStore = ({ keychain, storage }) => {
  let tokens = null;

  return {
    getTokens: () => tokens,

    loadTokens: async () => {
      // iOS keeps keychain entries after an uninstall, but deletes AsyncStorage.
      if (!(await storage.getItem(INSTALL_MARKER_KEY))) {
        await keychain.removeItem(TOKENS_KEY);
        await storage.setItem(INSTALL_MARKER_KEY, 'true');
      }
      tokens = JSON.parse(await keychain.getItem(TOKENS_KEY));
      return tokens;
    },

    saveTokens: nextTokens => {
      tokens = nextTokens;
      return keychain.setItem(TOKENS_KEY, JSON.stringify(nextTokens));
    },

    clearTokens: () => {
      tokens = null;
      return keychain.removeItem(TOKENS_KEY);
    },
  };
};
