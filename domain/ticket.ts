import type {IsoTime} from './time';

export const TICKET_STATUSES = ['open', 'answered', 'closed'] as const;
type TicketStatus = (typeof TICKET_STATUSES)[number];

export const MAX_TICKET_SUBJECT_LENGTH = 120;
export const MAX_TICKET_MESSAGE_LENGTH = 2000;

export interface Ticket {
  id: string;
  subject: string;
  message: string;
  vestSerial: string | null;
  status: TicketStatus;
  answer: string | null;
  answeredAt: IsoTime | null;
  createdAt: IsoTime;
}
