import type {ReactNode} from 'react';
import {useStore} from 'zustand';
import {PERMISSION_NAMES} from '../../../src/platform/permissions';
import {PERMISSION_SETTINGS} from '../../standIns/fakePermissions';
import {TEST_LOGINS, type TestLoginName} from '../../testLogins';
import type {Simulator} from '../phone/simulator';
import {CheckboxField, SelectField} from './fields';

const MAX_LOG_ENTRIES = 5;
const MAX_LOG_ENTRY_LENGTH = 300;

interface PhoneControlsProps {
  title: string;
  simulator: Simulator;
  loginNames: TestLoginName[];
}

export function PhoneControls({
  title,
  simulator: {phone, signIn},
  loginNames,
}: PhoneControlsProps): ReactNode {
  const {isAirplaneMode} = useStore(phone.preview);
  const {isPoweredOn} = useStore(phone.bluetooth.state);
  const {locale, fontScale} = useStore(phone.settings);
  const {systemCalls, loggedErrors} = useStore(phone.activity);
  const permissions = useStore(phone.permissions.state);
  const logEntries = [
    ...systemCalls
      .slice(-MAX_LOG_ENTRIES)
      .map(({name, argument}) => `${name} ${argument}`),
    ...loggedErrors.slice(-MAX_LOG_ENTRIES),
  ];

  return (
    <section aria-label={title}>
      <h2>{title}</h2>
      <CheckboxField
        label="Airplane mode"
        value={isAirplaneMode}
        onChange={value => void phone.setAirplaneMode(value)}
      />
      <CheckboxField
        label="Bluetooth on"
        value={isPoweredOn}
        onChange={value => phone.bluetooth.state.setState({isPoweredOn: value})}
      />
      <CheckboxField
        label="200% text"
        value={fontScale === 2}
        onChange={value => phone.settings.setState({fontScale: value ? 2 : 1})}
      />
      <SelectField
        label="Locale"
        value={locale}
        options={['en-GB', 'fr-FR', 'de-DE']}
        onChange={value => phone.settings.setState({locale: value})}
      />
      <details>
        <summary>Permissions</summary>
        {PERMISSION_NAMES.map(name => (
          <SelectField
            key={name}
            label={name}
            value={permissions[name]}
            options={PERMISSION_SETTINGS}
            onChange={setting =>
              phone.permissions.state.setState({[name]: setting})
            }
          />
        ))}
      </details>
      <button onClick={phone.reinstallApp}>New install</button>
      {loginNames.map(name => (
        <button key={name} onClick={() => void signIn(TEST_LOGINS[name])}>
          Sign in as the seeded {name}
        </button>
      ))}
      <div className="log" role="log">
        {logEntries.map((entry, index) => (
          <p key={index}>{entry.slice(0, MAX_LOG_ENTRY_LENGTH)}</p>
        ))}
      </div>
    </section>
  );
}
