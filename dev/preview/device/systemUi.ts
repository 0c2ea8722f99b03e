import type { DeliveredNotification } from 'dev/device/recordingNotifier';

const TOAST_DURATION_MS = 6000;

function createTextElement(tagName: string, text: string): HTMLElement {
  return Object.assign(document.createElement(tagName), { textContent: text, dir: 'auto' });
}

interface SystemDialog<Result> {
  title: string;
  message: string;
  resultsByLabel: Record<string, Result>;
  escapeResult: Result;
}

/** Shows a modal dialog outside the app's root, where a phone would draw its own. */
export function showSystemDialog<Result>(options: SystemDialog<Result>): Promise<Result> {
  const dialog = document.createElement('dialog');
  dialog.className = 'system-dialog';
  dialog.ariaLabel = options.title;
  dialog.append(createTextElement('h2', options.title), createTextElement('p', options.message));
  return new Promise<Result>(resolve => {
    for (const [label, result] of Object.entries(options.resultsByLabel)) {
      const button = dialog.appendChild(createTextElement('button', label));
      button.addEventListener('click', () => resolve(result));
    }
    dialog.addEventListener('close', () => resolve(options.escapeResult));
    document.body.appendChild(dialog).showModal();
  }).finally(() => dialog.remove());
}

export function showToast({ alert, silent }: DeliveredNotification, onPress: () => void): void {
  const toast = document.createElement('button');
  toast.append(
    createTextElement('small', `${alert.serverName} · ${silent ? 'Silent' : 'With sound'}`),
    createTextElement('strong', alert.title),
    createTextElement('span', alert.body),
  );
  toast.addEventListener('click', () => {
    toast.remove();
    onPress();
  });
  document.getElementById('toasts')!.append(toast);
  setTimeout(() => toast.remove(), TOAST_DURATION_MS);
}
