import { createRoot } from 'react-dom/client';
import './systemSheet.css';

interface Question<Answer extends string> {
  title: string;
  headline: string;
  detail: string;
  /** The first is the main one, and Escape gives the last. */
  answers: [[Answer, string], ...[Answer, string][]];
}

/** A sheet that the phone would show over the app, so it takes none of the app's look. */
export function showSystemSheet<Answer extends string>(question: Question<Answer>) {
  const { title, headline, detail, answers } = question;
  const host = document.body.appendChild(document.createElement('div'));
  const root = createRoot(host);
  const [onEscape] = answers.at(-1) ?? answers[0];

  return new Promise<Answer>(resolve => {
    root.render(
      <dialog
        ref={dialog => dialog?.showModal()}
        className="system-sheet"
        aria-label={title}
        onClose={() => resolve(onEscape)}
      >
        <h2>{title}</h2>
        <strong>{headline}</strong>
        <p>{detail}</p>
        {answers.map(([answer, label]) => (
          <button key={answer} onClick={() => resolve(answer)}>
            {label}
          </button>
        ))}
      </dialog>,
    );
  }).finally(() => {
    root.unmount();
    host.remove();
  });
}
