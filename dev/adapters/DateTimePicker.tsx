import { parseLocalDateTime, toLocalDateTime } from '@/domain/time/localTime';
import type { DateTimePickerProps } from '@/platform/dateTimePicker';
import { useState, type ReactNode } from 'react';
import { createPortal } from 'react-dom';

export function BrowserDateTimePicker(props: DateTimePickerProps): ReactNode {
  const { mode, title, localMs, onConfirm, onCancel } = props;
  const [date = '', time = ''] = toLocalDateTime(localMs).split('T');
  const [text, setText] = useState(mode === 'date' ? date : time);
  const localDateTime = mode === 'date' ? `${text}T${time}` : `${date}T${text}`;

  return createPortal(
    <div className="preview-backdrop">
      <form
        role="dialog"
        aria-label={title}
        className="preview-dialog"
        onSubmit={(event) => {
          event.preventDefault();
          onConfirm(parseLocalDateTime(localDateTime));
        }}
      >
        <label>
          <strong>{title}</strong>
          <input
            type={mode}
            required
            value={text}
            onChange={({ target }) => setText(target.value)}
          />
        </label>
        <footer>
          <button type="button" onClick={onCancel}>
            Cancel
          </button>
          <button type="submit">Done</button>
        </footer>
      </form>
    </div>,
    document.getElementById('preview-phone') ?? document.body,
  );
}
