import type {LinkUpdate} from '../../domain/schemas/link';
import {useUpdateLinkMutation} from '../services/links.api';
import {useAction} from './useAction';

export function useLinkUpdate(
  linkId: string,
): [updateLink: (update: LinkUpdate) => void, isPending: boolean] {
  const [updateLink] = useUpdateLinkMutation();
  return useAction((update: LinkUpdate) =>
    updateLink({linkId, ...update}).unwrap(),
  );
}
