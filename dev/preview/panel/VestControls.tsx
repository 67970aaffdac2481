import type {ReactNode} from 'react';
import {useStore} from 'zustand';
import {CARTRIDGE_STATES, VEST_FAULTS} from '../../../domain/vest';
import {VEST_MODELS} from '../../../domain/vestModels';
import type {PreviewPhone} from '../phone/previewPhone';
import {CheckboxField, SelectField, SliderField} from './fields';

const DEGREES_PER_100_M = 0.0009;

export function VestControls({
  phone: {vest, geolocation},
}: {
  phone: PreviewPhone;
}): ReactNode {
  const {model, batteryPct, cartridge, faults, isInRange} = useStore(
    vest.state,
  );
  const {lat, lng, hasSignal} = useStore(geolocation.state);
  const updateVest = vest.state.setState;

  return (
    <section aria-label="Vest">
      <h2>Vest</h2>
      <button className="danger" onClick={vest.simulateFall}>
        Simulate fall
      </button>
      <SliderField
        label="Battery"
        value={batteryPct}
        onChange={value => updateVest({batteryPct: value})}
      />
      <SelectField
        label="Cartridge"
        value={cartridge}
        options={CARTRIDGE_STATES}
        onChange={value => updateVest({cartridge: value})}
      />
      <SelectField
        label="Fault"
        value={faults[0] ?? 'none'}
        options={['none', ...VEST_FAULTS]}
        onChange={fault =>
          updateVest({faults: fault === 'none' ? [] : [fault]})
        }
      />
      <SelectField
        label="Model, at pairing"
        value={model}
        options={VEST_MODELS.map(({name}) => name)}
        onChange={value => updateVest({model: value})}
      />
      <CheckboxField
        label="Out of range"
        value={!isInRange}
        onChange={value => updateVest({isInRange: !value})}
      />
      <h2>Position</h2>
      <p>
        {lat.toFixed(5)}, {lng.toFixed(5)}
      </p>
      <CheckboxField
        label="GPS signal"
        value={hasSignal}
        onChange={value => geolocation.state.setState({hasSignal: value})}
      />
      <button
        onClick={() =>
          geolocation.state.setState({lat: lat + DEGREES_PER_100_M})
        }>
        Walk 100 m north
      </button>
    </section>
  );
}
