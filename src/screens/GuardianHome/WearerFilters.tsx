import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {WearerFilter} from '../../../domain/wearerList';
import {TextField} from '../../components/TextField';
import {ToggleRow} from '../../components/ToggleRow';

export const NO_FILTER: WearerFilter = {query: '', isAttentionOnly: false};

interface WearerFiltersProps {
  filter: WearerFilter;
  onChange: (filter: WearerFilter) => void;
}

export function WearerFilters({
  filter,
  onChange,
}: WearerFiltersProps): ReactNode {
  const {t} = useTranslation();
  const setQuery = (query: string): void => onChange({...filter, query});
  return (
    <>
      <TextField
        label={t('wearers.search')}
        inputMode="search"
        enterKeyHint="search"
        autoCorrect={false}
        value={filter.query}
        onChangeText={setQuery}
        action={
          filter.query
            ? {
                label: t('wearers.clearSearch'),
                icon: 'x',
                onPress: () => setQuery(''),
              }
            : undefined
        }
      />
      <ToggleRow
        label={t('wearers.toCheckOnly')}
        isOn={filter.isAttentionOnly}
        onToggle={isAttentionOnly => onChange({...filter, isAttentionOnly})}
      />
    </>
  );
}
