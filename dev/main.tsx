// Must be first: NativeWind reads its settings from the stylesheet when it loads.
import '../global.css';

import { createRoot } from 'react-dom/client';
import App from '../App';
import { installBrowserShims } from './browserShims';
import { loadFonts } from './loadFonts';
import './preview.css';
import PreviewPanel from './PreviewPanel';
import { createPreviewServices } from './previewServices';

installBrowserShims();
await loadFonts();

const panelRoot = createRoot(document.getElementById('panel') as HTMLElement);
panelRoot.render(<PreviewPanel snapshot={null} />);

const services = createPreviewServices({
  writeSnapshot: async snapshot =>
    panelRoot.render(<PreviewPanel snapshot={snapshot} />),
});
createRoot(document.getElementById('phone') as HTMLElement).render(
  <App services={services} />,
);
