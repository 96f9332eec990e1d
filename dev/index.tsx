import './preview.css';
import './libraryFixes.css';
import './polyfills';
import { App } from '@/App';
import { registerRootComponent } from 'expo';
import { Suspense, use, type ReactNode } from 'react';
import { createPreviewAdapters } from './adapters/createAdapters';
import { ControlPanel } from './panel/ControlPanel';
import { NotificationBanners } from './panel/NotificationBanners';
import { SystemDialog } from './panel/SystemDialog';

const adaptersPromise = createPreviewAdapters().catch((error: unknown) => String(error));

function PreviewApp(): ReactNode {
  const adapters = use(adaptersPromise);
  if (typeof adapters !== 'string') return <App adapters={adapters} />;
  return (
    <p className="preview-message">
      The preview’s database could not be opened. Only one tab can use it, so close any other tab
      that shows the preview and reload. ({adapters})
    </p>
  );
}

function Preview(): ReactNode {
  return (
    <div className="preview">
      <main id="preview-phone">
        <Suspense fallback={<p className="preview-message">Preparing the diary…</p>}>
          <PreviewApp />
        </Suspense>
        <NotificationBanners />
        <SystemDialog />
      </main>
      <ControlPanel />
    </div>
  );
}

registerRootComponent(Preview);
