/**
 * One sign-in's tokens, as the HTTP API uses them. Each sign-in has its own, so
 * a late request of one user can never carry the token of the next.
 */
export function createCredentials({ signIn, keychain }, initialTokens) {
  let tokens = initialTokens;
  let pendingRefresh = null;
  let isRevoked = false;

  async function refreshTokens() {
    const outcome = await signIn.refresh(tokens);
    if (isRevoked) {
      return 'refused';
    }
    if (outcome.status === 'refreshed') {
      tokens = outcome.tokens;
      // On failure the stored refresh token stays valid until this one is used.
      await keychain.rotateTokens(tokens).catch(() => {});
    }
    return outcome.status;
  }

  return {
    getAccessToken: () => tokens.accessToken,

    /** Concurrent callers share one refresh. */
    refreshAccessToken() {
      pendingRefresh ??= refreshTokens().finally(() => {
        pendingRefresh = null;
      });
      return pendingRefresh;
    },

    revokeTokens() {
      isRevoked = true;
      signIn.revoke(tokens);
    },
  };
}
