import FormSheet from '@components/FormSheet';
import SegmentedField from '@components/inputs/SegmentedField';
import SwitchField from '@components/inputs/SwitchField';
import TextField from '@components/inputs/TextField';
import {contactInput, type Contact} from '@core/api/schemas/patients';
import {
  formatPhoneNumber,
  INVALID_MOBILE_MESSAGE,
  parseMobileNumber,
} from '@core/rules/phoneNumbers';
import useBackendMutation from '@hooks/useBackendMutation';
import useSchemaForm from '@hooks/useSchemaForm';
import translate from '@locales/translate';
import useProfile from '@modules/AccessModule/Hooks/useProfile';
import type {ReactElement} from 'react';
import {useWatch} from 'react-hook-form';
import {z} from 'zod';
import {CONSENT_METHOD_OPTIONS, LANGUAGE_OPTIONS} from '../Helpers/textLabels';

type Props = Readonly<{patientId: string; contact?: Contact; onClose(): void}>;

export default function ContactForm({
  patientId,
  contact,
  onClose,
}: Props): ReactElement {
  const {country} = useProfile().facility;
  const creation = useBackendMutation('createContact', ['patients']);
  const update = useBackendMutation('updateContact', ['patients']);
  const schema = contactInput.extend({
    phone: z
      .string()
      .refine(
        phone => parseMobileNumber(phone, country),
        INVALID_MOBILE_MESSAGE,
      ),
  });
  const defaultValues = {
    name: contact?.name ?? '',
    phone: contact ? formatPhoneNumber(contact.phoneE164, country) : '',
    language: contact?.language ?? 'en',
    consent: false,
    consentMethod: 'in_person',
  } as const;
  const form = useSchemaForm(schema, defaultValues, async body => {
    await (contact
      ? update.mutateAsync({
          params: {contactId: contact.id},
          body: {...body, consent: undefined},
        })
      : creation.mutateAsync({params: {patientId}, body}));
    onClose();
  });
  const {control} = form;
  const hasConsent = useWatch({control, name: 'consent'});
  return (
    <FormSheet
      title={
        contact
          ? translate('patients.editContact')
          : translate('patients.addContact')
      }
      form={form}
      onClose={onClose}>
      <TextField
        control={control}
        name="name"
        label={translate('common.name')}
        autoCapitalize="words"
        autoFocus={!contact}
      />
      <TextField
        control={control}
        name="phone"
        label={translate('patients.mobile')}
        hint={contact?.consent ? translate('patients.numberHint') : undefined}
        inputMode="tel"
      />
      <SegmentedField
        control={control}
        name="language"
        label={translate('texts.languageLabel')}
        options={LANGUAGE_OPTIONS}
      />
      {!contact && (
        <SwitchField
          control={control}
          name="consent"
          label={translate('patients.consent')}
          hint={translate('patients.welcomeHint')}
        />
      )}
      {hasConsent && (
        <SegmentedField
          control={control}
          name="consentMethod"
          label={translate('patients.consentMethod')}
          options={CONSENT_METHOD_OPTIONS}
        />
      )}
    </FormSheet>
  );
}
