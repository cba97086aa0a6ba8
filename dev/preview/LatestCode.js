import { useEffect, useState } from 'react';
import { CopyButton } from './CopyButton.js';

const POLL_INTERVAL_MS = 1000;

/** Shows the newest sign-in code in the development mailbox. */
export function LatestCode() {
  const [mail, setMail] = useState(null);

  useEffect(() => {
    function fetchMail() {
      fetch('/latest-mail.json')
        .then(response => response.json())
        .then(setMail, () => setMail(null));
    }

    fetchMail();
    const timer = setInterval(fetchMail, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  if (!mail?.code) {
    return <p className="row hint">Ask for a code and it appears here.</p>;
  }
  return (
    <div className="row">
      <div>
        <output className="code">{mail.code}</output>
        <div className="hint">Sent to {mail.to}</div>
      </div>
      <CopyButton key={mail.code} text={mail.code} />
    </div>
  );
}
