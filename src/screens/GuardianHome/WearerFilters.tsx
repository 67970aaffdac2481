import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {WearerFilter} from '../../../domain/wearerList';
import {ChoiceRow} from '../../components/ChoiceRow';
import {TextField} from '../../components/TextField';
import {SPACING} from '../../theme';
import {useLayout} from '../../theme/layout';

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
  const isRow = !useLayout().isCompact;
  const setQuery = (query: string): void => onChange({...filter, query});
  return (
    <View style={[styles.filters, isRow && styles.row]}>
      <View style={isRow && styles.search}>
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
      </View>
      <ChoiceRow
        role="checkbox"
        label={t('wearers.toCheck')}
        isChecked={filter.isAttentionOnly}
        onPress={() =>
          onChange({...filter, isAttentionOnly: !filter.isAttentionOnly})
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  filters: {gap: SPACING.sm},
  row: {flexDirection: 'row', alignItems: 'flex-start'},
  search: {flex: 1},
});
