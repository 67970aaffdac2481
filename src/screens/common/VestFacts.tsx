import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {VestState} from '../../../domain/vest';
import {FactList, type Fact} from '../../components/FactList';

const IDENTITY_FIELDS = ['model', 'serial', 'firmware'] as const;

interface VestFactsProps {
  vest: Pick<VestState, (typeof IDENTITY_FIELDS)[number]>;
  /** Shown before the vest's identity. */
  leadingFacts?: Fact[];
}

export function VestFacts({
  vest,
  leadingFacts = [],
}: VestFactsProps): ReactNode {
  const {t} = useTranslation();
  const identityFacts = IDENTITY_FIELDS.map(field => ({
    label: t(`vest.${field}`),
    value: vest[field],
  }));
  return <FactList facts={[...leadingFacts, ...identityFacts]} />;
}
