import { useSyncExternalStore } from 'react';
import { useStore } from 'zustand';
import { TEST_LOGINS } from '../testLogins.js';
import { CopyButton } from './CopyButton.js';
import { LatestCode } from './LatestCode.js';
import { OutsideFrame } from './OutsideFrame.js';

const SWITCHES = [
  { name: 'hasSignal', label: 'Signal', options: { On: true, Off: false } },
  {
    name: 'cameraPermission',
    label: 'Camera permission',
    options: { Ask: 'unasked', Allowed: 'granted', Refused: 'refused' },
  },
  {
    name: 'biometrics',
    label: 'Face or fingerprint',
    options: {
      Ask: 'prompt',
      Pass: 'pass',
      Cancel: 'cancel',
      'Locked out': 'lockedOut',
      None: 'none',
    },
  },
];

// The same breakpoint as frame.css.
const wideWindowQuery = matchMedia('(width >= 900px)');

function subscribeToWindowWidth(listener) {
  wideWindowQuery.addEventListener('change', listener);
  return () => wideWindowQuery.removeEventListener('change', listener);
}

function Switch({ switches, name, label, options }) {
  const currentValue = useStore(switches, values => values[name]);
  return (
    <fieldset>
      <legend>{label}</legend>
      <div className="segments">
        {Object.entries(options).map(([optionLabel, value]) => (
          <label key={optionLabel}>
            <input
              type="radio"
              name={name}
              checked={value === currentValue}
              onChange={() => switches.setState({ [name]: value })}
            />
            {optionLabel}
          </label>
        ))}
      </div>
    </fieldset>
  );
}

/** The test logins, mailbox and phone switches, beside the frame in a wide window. */
export function Panel({ phone, switches }) {
  const isWideWindow = useSyncExternalStore(
    subscribeToWindowWidth,
    () => wideWindowQuery.matches,
  );
  if (!isWideWindow) {
    return null;
  }

  function handleEnrol() {
    phone.updateSettings({ enrolmentId: phone.getSettings().enrolmentId + 1 });
    location.reload();
  }

  return (
    <OutsideFrame className="panel" aria-label="Preview controls">
      <h1>Brimful preview</h1>
      <section>
        <h2>Test logins</h2>
        {TEST_LOGINS.map(({ email, displayName, role }) => (
          <div className="row" key={email}>
            <div>
              <strong>{email}</strong>
              <div className="hint">
                {displayName}, {role}
              </div>
            </div>
            <CopyButton text={email} />
          </div>
        ))}
      </section>
      <section>
        <h2>Latest sign-in code</h2>
        <LatestCode />
      </section>
      <section>
        <h2>This phone</h2>
        {SWITCHES.map(props => (
          <Switch key={props.name} switches={switches} {...props} />
        ))}
        <div className="actions">
          <button onClick={() => location.reload()}>Relaunch</button>
          <button onClick={handleEnrol}>Enrol a new face</button>
        </div>
      </section>
    </OutsideFrame>
  );
}
