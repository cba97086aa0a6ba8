import { useState } from 'react';

export function CopyButton({ text }) {
  const [isCopied, setIsCopied] = useState(false);

  async function handleClick() {
    await navigator.clipboard.writeText(text);
    setIsCopied(true);
  }

  return (
    <button
      aria-label={`Copy ${text}`}
      onClick={handleClick}
      onBlur={() => setIsCopied(false)}
    >
      {isCopied ? 'Copied' : 'Copy'}
    </button>
  );
}
