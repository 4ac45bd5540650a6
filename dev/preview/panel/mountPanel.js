// Renders the control panel and the phone frame.
import { createRoot } from 'react-dom/client';
import { Panel } from './Panel';
import './panel.css';

export const mountPanel = rootElement => createRoot(rootElement).render(<Panel />);
