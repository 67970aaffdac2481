import type {Plugin} from 'vite';
import type {Mailbox} from '../standIns/mailbox';

/** Sends the mailbox to the simulator panel over Vite's own socket. */
export function createMailboxPlugin({state}: Mailbox): Plugin {
  return {
    name: 'vestline-mailbox',
    configureServer: ({ws}) => {
      const sendMessages = (): void =>
        ws.send('mailbox:update', state.getState().messages);
      ws.on('mailbox:request', sendMessages);
      state.subscribe(sendMessages);
    },
  };
}
