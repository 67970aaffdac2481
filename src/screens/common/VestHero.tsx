import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {listVestProblems, type VestHealth} from '../../../domain/vestProblems';
import {GaugeHero} from '../../components/GaugeHero';
import {COLORS} from '../../theme';

const NO_VALUE = '–';

function getBatteryColor(vest: VestHealth | null): string {
  const problems = vest ? listVestProblems(vest) : [];
  if (problems.includes('battery_critical')) {
    return COLORS.danger;
  }
  return problems.includes('battery_low')
    ? COLORS.warningRing
    : COLORS.successRing;
}

interface VestHeroProps {
  vest: VestHealth | null;
  isConnected: boolean;
}

export function VestHero({vest, isConnected}: VestHeroProps): ReactNode {
  const {t} = useTranslation();
  const batteryPct = vest?.batteryPct ?? null;
  const connection = isConnected ? 'connected' : 'disconnected';
  return (
    <GaugeHero
      gauge={{
        fraction: (batteryPct ?? 0) / 100,
        color: getBatteryColor(vest),
        value:
          batteryPct === null ? NO_VALUE : t('vest.batteryPct', {batteryPct}),
        caption: t('vest.battery'),
      }}
      leftFigure={{
        label: t('vest.title'),
        value: t(`vest.connections.${vest ? connection : 'unpaired'}`),
      }}
      rightFigure={{
        label: t('vest.cartridge'),
        value: vest ? t(`vest.cartridges.${vest.cartridge}`) : NO_VALUE,
      }}
    />
  );
}
