const CLOSE_POLL_INTERVAL_MS = 200;

/** Resolves to the URL that signed-in.html reports, or null if the popup is closed first. */
export function openSignInPopup(url) {
  const popup = window.open(url, '_blank', 'popup,width=420,height=760');
  if (!popup) {
    throw new Error('The browser blocked the sign-in popup');
  }

  return new Promise(resolve => {
    // A cross-origin popup has no close event.
    const closeTimer = setInterval(() => {
      if (popup.closed) {
        finishSignIn(null);
      }
    }, CLOSE_POLL_INTERVAL_MS);

    function handleMessage({ source, origin, data }) {
      if (source === popup && origin === location.origin) {
        finishSignIn(data);
      }
    }

    function finishSignIn(redirectUrl) {
      clearInterval(closeTimer);
      window.removeEventListener('message', handleMessage);
      popup.close();
      resolve(redirectUrl);
    }

    window.addEventListener('message', handleMessage);
  });
}
