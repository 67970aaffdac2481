import {useAction} from '../../hooks/useAction';
import {
  useSubmitAlertActionMutation,
  type AlertAction,
} from '../../services/alerts.api';

export function useAlertAction(): [
  submitAction: (action: AlertAction) => void,
  isPending: boolean,
] {
  const [submitAction] = useSubmitAlertActionMutation();
  return useAction((action: AlertAction) => submitAction(action).unwrap());
}
