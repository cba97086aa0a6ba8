import { useStore } from 'zustand';

function showModal(dialog) {
  dialog?.showModal();
}

/** Draws the operating system's prompts: biometrics, permissions and the share sheet. */
export function SystemPrompt({ phone }) {
  const { prompt } = useStore(phone.prompts);
  if (!prompt) {
    return null;
  }

  return (
    <dialog
      className="system-prompt"
      aria-label={prompt.title}
      ref={showModal}
      onCancel={() => phone.answerPrompt(false)}
    >
      <h2>{prompt.title}</h2>
      <p>{prompt.message}</p>
      <footer>
        <button onClick={() => phone.answerPrompt(false)}>
          {prompt.declineLabel}
        </button>
        <button onClick={() => phone.answerPrompt(true)}>
          {prompt.acceptLabel}
        </button>
      </footer>
    </dialog>
  );
}
