import {listVestProblems} from './vestProblems';

const healthyVest = {batteryPct: 80, cartridge: 'ok', faults: []};

describe('listVestProblems', () => {
  it.each([
    [null, []],
    [20, []],
    [19, ['battery_low']],
    [11, ['battery_low']],
    [10, ['battery_critical']],
    [0, ['battery_critical']],
  ])('maps batteryPct %s to %j', (batteryPct, expectedProblems) => {
    expect(listVestProblems({...healthyVest, batteryPct})).toEqual(
      expectedProblems,
    );
  });

  it('lists the cartridge and each fault, and merges unknown faults', () => {
    expect(
      listVestProblems({
        ...healthyVest,
        cartridge: 'used',
        faults: ['sensor', 'bit_9', 'bit_10'],
      }),
    ).toEqual(['cartridge_used', 'fault_sensor', 'fault_other']);
  });
});
