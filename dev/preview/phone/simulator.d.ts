import type {SignInInput} from '../../../domain/schemas/account';
import type {PreviewPhone} from './previewPhone';

/** What a phone's page exposes to the simulator panel and to browser tests. */
export interface Simulator {
  phone: PreviewPhone;
  signIn: (login: SignInInput) => Promise<void>;
}

declare global {
  interface Window {
    simulator?: Simulator;
  }
}
