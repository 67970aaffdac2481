import {createStore, type StoreApi} from 'zustand/vanilla';

const MAX_MESSAGE_COUNT = 50;

export interface SentMail {
  id: string;
  to: string;
  subject: string;
  text: string;
}

/** A mail transport that keeps the latest messages, newest first. */
export interface Mailbox {
  state: StoreApi<{messages: SentMail[]}>;
  sendMail: (message: Omit<SentMail, 'id'>) => Promise<void>;
  /** Returns the 6-digit code in the newest message to `email`. */
  findCode: (email: string) => string | undefined;
}

export function createMailbox(): Mailbox {
  const state = createStore<{messages: SentMail[]}>(() => ({messages: []}));
  return {
    state,
    sendMail: message => {
      const messages = [
        {id: crypto.randomUUID(), ...message},
        ...state.getState().messages,
      ];
      return Promise.resolve(
        state.setState({messages: messages.slice(0, MAX_MESSAGE_COUNT)}),
      );
    },
    findCode: email =>
      state
        .getState()
        .messages.find(({to}) => to === email)
        ?.text.match(/\b\d{6}\b/)?.[0],
  };
}
