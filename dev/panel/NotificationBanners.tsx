import { useEffect, useState, type ReactNode } from 'react';
import { previewNotifier } from '../adapters/notifier';

const POLL_INTERVAL_MS = 200;
const MAX_BANNER_COUNT = 2;

/** Delivers notifications in real time, and shows the latest delivered ones. */
export function NotificationBanners(): ReactNode {
  const [deliveredNotifications, setDeliveredNotifications] = useState(
    previewNotifier.deliveredNotifications,
  );
  useEffect(() => {
    const timer = setInterval(() => {
      previewNotifier.deliverDue();
      setDeliveredNotifications(previewNotifier.deliveredNotifications);
    }, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  return (
    <div className="preview-banners">
      {deliveredNotifications.slice(-MAX_BANNER_COUNT).map(({ requestId, title, body }) => (
        <div key={requestId} className="preview-banner">
          <button
            aria-label={`Notification: ${title}`}
            onClick={() => previewNotifier.tap(requestId)}
          >
            <strong>{title}</strong>
            <span>{body}</span>
          </button>
          <button
            aria-label="Dismiss notification"
            onClick={() => previewNotifier.dismiss(requestId)}
          >
            ✕
          </button>
        </div>
      ))}
    </div>
  );
}
