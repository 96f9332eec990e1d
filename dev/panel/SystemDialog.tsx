import type { ReactNode } from 'react';
import { useSystemDialogStore } from '../systemDialogStore';

export function SystemDialog(): ReactNode {
  const { dialog } = useSystemDialogStore();
  if (dialog === null) return null;
  return (
    <div className="preview-backdrop">
      <div role="dialog" aria-label={dialog.title} className="preview-dialog">
        <strong>{dialog.title}</strong>
        <p tabIndex={0}>{dialog.body}</p>
        {dialog.downloads?.map(({ name, url }) => (
          <a key={name} href={url} download={name}>
            {name}
          </a>
        ))}
        <footer>
          {dialog.buttonLabels.map((label) => (
            <button key={label} onClick={() => dialog.close(label)}>
              {label}
            </button>
          ))}
        </footer>
      </div>
    </div>
  );
}
