import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ticketInputSchema} from '../../../domain/schemas/ticket';
import {Card} from '../../components/Card';
import {selectPairedVest} from '../../core/vest.slice';
import {useForm} from '../../hooks/useForm';
import {useRuntime} from '../../hooks/useRuntime';
import {useAppSelector} from '../../hooks/useStore';
import {useCreateTicketMutation} from '../../services/tickets.api';
import {Form} from '../common/Form';
import {FormField} from '../common/FormField';
import {Screen} from '../common/Screen';

export function ContactSupportScreen(): ReactNode {
  const {t} = useTranslation();
  const {os, appVersion} = useRuntime().platform.device;
  const vestSerial = useAppSelector(
    state => selectPairedVest(state)?.serial ?? '',
  );
  const [createTicket] = useCreateTicketMutation();
  const form = useForm({
    schema: ticketInputSchema,
    initialValues: {subject: '', message: '', vestSerial},
    prepareInput: values => ({...values, platform: os, appVersion}),
    onSubmit: input => createTicket(input).unwrap(),
  });
  return (
    <Screen title={t('support.contact')}>
      <Card>
        <Form
          form={form}
          submitLabel={t('support.submit')}
          closingMessage={t('support.sent')}>
          <FormField form={form} name="subject" kind="subject" />
          <FormField form={form} name="message" kind="message" />
          <FormField form={form} name="vestSerial" kind="vestSerial" isLast />
        </Form>
      </Card>
    </Screen>
  );
}
