// The in-app browser as an iframe. An iframe reports no failures, so onError and onHttpError never fire.
import './views.css';

export const WebView = ({ uri, onLoadEnd }) => (
  <iframe className="web-view" title="In-app browser" src={uri} onLoad={() => onLoadEnd?.()} />
);
