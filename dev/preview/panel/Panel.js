// The desktop page: the app in a phone frame, with the preview's controls beside it.
import { useRef, useState } from 'react';
import { ApiSwitches } from './ApiSwitches';
import { DemoAccounts } from './DemoAccounts';
import { SettingCheckbox } from './SettingCheckbox';

const MAIL_PAGE_URL = import.meta.env.MAIL_PAGE_URL;

// Drops the origin of an HTTPS app link or the `staffnook:/` prefix of a custom-scheme link.
const convertLinkToPath = link => link.trim().replace(/^(https?:\/\/[^/]+|staffnook:\/)?\/*/, '/');

export const Panel = () => {
  const frameRef = useRef(null);
  const [isNarrow, setIsNarrow] = useState(false);
  // A new `key` replaces the frame, which restarts the app.
  const [launch, setLaunch] = useState({ key: 0, url: window.location.href });

  const launchApp = url => setLaunch(({ key }) => ({ key: key + 1, url }));

  return (
    <div className="workbench">
      <div className={isNarrow ? 'phone narrow' : 'phone'}>
        <iframe
          key={launch.key}
          ref={frameRef}
          src={launch.url}
          title="Staffnook app"
          data-device="iphone"
        />
      </div>
      <aside>
        <h1>
          <img src="/mark.svg" alt="" /> Staffnook <span>Preview</span>
        </h1>
        <DemoAccounts frameRef={frameRef} onRestart={() => launchApp('/')} />
        <section>
          <h2>Device</h2>
          <SettingCheckbox name="isOffline" label="Offline" />
          <SettingCheckbox name="isPermissionDenied" label="Camera permission denied" />
          <SettingCheckbox name="colorScheme" label="Dark mode" onValue="dark" offValue="light" />
          <label>
            Small phone (320 dp)
            <input
              type="checkbox"
              checked={isNarrow}
              onChange={event => setIsNarrow(event.target.checked)}
            />
          </label>
          <button className="row" onClick={() => launchApp('/')}>
            Restart the app
          </button>
        </section>
        <section>
          <h2>Links</h2>
          <form action={formData => launchApp(convertLinkToPath(formData.get('link')))}>
            <input
              name="link"
              aria-label="Link"
              placeholder="/open/holidays or a mailed link"
              required
            />
            <button>Open</button>
          </form>
          {MAIL_PAGE_URL && (
            <a className="row" href={MAIL_PAGE_URL} target="_blank" rel="noreferrer">
              Sent mail
            </a>
          )}
        </section>
        <ApiSwitches />
      </aside>
    </div>
  );
};
