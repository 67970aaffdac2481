import {useState, type ReactNode} from 'react';
import type {Role} from '../../../domain/user';
import type {Simulator} from '../phone/simulator';
import {Mailbox} from './Mailbox';
import {PhoneControls} from './PhoneControls';
import {VestControls} from './VestControls';

const PHONE_TITLES: Record<Role, string> = {
  wearer: "Wearer's phone",
  guardian: "Guardian's phone",
};

interface PhoneFrameProps {
  role: Role;
  onLoad: (simulator: Simulator | undefined) => void;
}

function PhoneFrame({role, onLoad}: PhoneFrameProps): ReactNode {
  return (
    <figure>
      <figcaption>{PHONE_TITLES[role]}</figcaption>
      <iframe
        title={PHONE_TITLES[role]}
        src={`phone.html?phone=${role}&login=${role}`}
        onLoad={({currentTarget}) =>
          onLoad(currentTarget.contentWindow?.simulator)
        }
      />
    </figure>
  );
}

export function PreviewPage(): ReactNode {
  const [wearer, setWearer] = useState<Simulator>();
  const [guardian, setGuardian] = useState<Simulator>();

  return (
    <>
      <PhoneFrame role="wearer" onLoad={setWearer} />
      <PhoneFrame role="guardian" onLoad={setGuardian} />
      <div className="panel">
        <h1>Vestline simulator</h1>
        <div className="panel-sections">
          {wearer && <VestControls phone={wearer.phone} />}
          {wearer && (
            <PhoneControls
              title={PHONE_TITLES.wearer}
              simulator={wearer}
              loginNames={['wearer']}
            />
          )}
          {guardian && (
            <PhoneControls
              title={PHONE_TITLES.guardian}
              simulator={guardian}
              loginNames={['guardian', 'carer']}
            />
          )}
          <Mailbox />
        </div>
      </div>
    </>
  );
}
