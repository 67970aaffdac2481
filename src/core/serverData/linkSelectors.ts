import {createSelector} from '@reduxjs/toolkit';
import {selectLinks} from './selectors';

/** Null until the links are fetched. */
export const selectActiveLinks = createSelector(
  selectLinks,
  links => links && links.filter(link => link.status === 'active'),
);

export const selectPendingLinks = createSelector(
  selectLinks,
  links => links?.filter(link => link.status === 'pending') ?? [],
);
