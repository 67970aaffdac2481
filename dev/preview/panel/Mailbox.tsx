import {useEffect, useState, type ReactNode} from 'react';
import type {SentMail} from '../../standIns/mailbox';

/** Lists the e-mail that the development server would have sent. */
export function Mailbox(): ReactNode {
  const [messages, setMessages] = useState<SentMail[]>([]);

  useEffect(() => {
    import.meta.hot?.on('mailbox:update', setMessages);
    import.meta.hot?.send('mailbox:request');
    return () => import.meta.hot?.off('mailbox:update', setMessages);
  }, []);

  return (
    <section aria-label="Sent e-mail">
      <h2>Sent e-mail</h2>
      {messages.length === 0 && <p>None yet.</p>}
      {messages.map(({id, to, subject, text}) => (
        <details key={id}>
          <summary>{subject}</summary>
          <p>{`To: ${to}\n\n${text}`}</p>
        </details>
      ))}
    </section>
  );
}
