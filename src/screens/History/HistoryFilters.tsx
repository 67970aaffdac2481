import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {EVENT_TYPES, type EventType} from '../../../domain/event';
import {SelectRow} from '../../components/SelectRow';
import {selectWearers} from '../../core/serverData/selectors';
import {useAppSelector} from '../../hooks/useStore';

export interface HistoryFilter {
  type?: EventType;
  wearerId?: string;
}

interface HistoryFiltersProps {
  filter: HistoryFilter;
  onChange: (filter: HistoryFilter) => void;
}

export function HistoryFilters({
  filter,
  onChange,
}: HistoryFiltersProps): ReactNode {
  const {t, i18n} = useTranslation();
  const collator = new Intl.Collator(i18n.language);
  const wearerOptions = (useAppSelector(selectWearers) ?? [])
    .map(({id, displayName}) => ({value: id, label: displayName}))
    .sort((left, right) => collator.compare(left.label, right.label));
  return (
    <>
      <SelectRow
        icon="list-filter"
        label={t('history.typeFilter')}
        options={[
          {value: undefined, label: t('history.allTypes')},
          ...EVENT_TYPES.map(type => ({
            value: type,
            label: t(`history.events.${type}`),
          })),
        ]}
        value={filter.type}
        onChange={type => onChange({...filter, type})}
      />
      {(wearerOptions.length > 0 || filter.wearerId !== undefined) && (
        <SelectRow
          icon="user"
          label={t('wearers.detailTitle')}
          options={[
            {value: undefined, label: t('history.allWearers')},
            ...wearerOptions,
          ]}
          value={filter.wearerId}
          onChange={wearerId => onChange({...filter, wearerId})}
        />
      )}
    </>
  );
}
