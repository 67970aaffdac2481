import {useAction} from './useAction';
import {useAccountManagers} from './useRuntime';

export function useRefresh(): [refreshData: () => void, isRefreshing: boolean] {
  return useAction(useAccountManagers().refreshData);
}
