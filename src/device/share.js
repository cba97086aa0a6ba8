/**
 * Returns `shareText({ title, text })`, which opens the share sheet and resolves
 * to 'shared', 'dismissed' or 'failed'. Android never reports 'dismissed'.
 */
export function createShareText(share) {
  return async ({ title, text }) => {
    try {
      const { action } = await share.share(
        { title, message: text },
        { subject: title, dialogTitle: title },
      );
      return action === share.dismissedAction ? 'dismissed' : 'shared';
    } catch {
      return 'failed';
    }
  };
}
