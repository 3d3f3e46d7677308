import {z} from 'zod';
import {messageReasonSchema, messageStatusSchema} from './messageStatus';
import {
  createOptionalTextInput,
  createTextInput,
  idSchema,
  instantSchema,
} from './primitives';

export const LANGUAGES = ['en', 'es'] as const;
export type Language = (typeof LANGUAGES)[number];

export const CONSENT_METHODS = [
  'in_person',
  'by_phone',
  'signed_form',
] as const;
export type ConsentMethod = (typeof CONSENT_METHODS)[number];

/** How consent was given, or why it ended. */
const consentCauseSchema = z.enum([
  ...CONSENT_METHODS,
  'withdrawn',
  'number_changed',
  'wrong_number',
]);
export type ConsentCause = z.output<typeof consentCauseSchema>;

export const patientInput = z.object({
  fullName: createTextInput(120, 'Enter the patient’s name'),
  mrn: createTextInput(40, 'Enter the MRN'),
  /** The only name that texts use. Derived from `fullName` when empty. */
  firstName: createOptionalTextInput(40).optional(),
});

export const contactInput = z.object({
  name: createTextInput(80, 'Enter a name'),
  /** As typed; read in the facility's country unless it has a country code. */
  phone: z
    .string()

    .meta({examples: ['(201) 555-0123']}),
  language: z.enum(LANGUAGES),
  consent: z.boolean(),
  consentMethod: z.enum(CONSENT_METHODS).default('in_person'),
});

export const contactSchema = z.object({
  id: idSchema,
  patientId: idSchema,
  name: z.string(),
  phoneE164: z.string(),
  language: z.enum(LANGUAGES),
  consent: z.boolean(),
  consentAt: instantSchema.nullable(),
  optedOut: z.boolean(),
  optedOutAt: instantSchema.nullable(),
  /** The latest welcome text to the current number. */
  welcome: z
    .object({
      status: messageStatusSchema,
      reason: messageReasonSchema.nullable(),
    })
    .nullable(),
  /** Newest first. */
  consentChanges: z.array(
    z.object({
      consent: z.boolean(),
      cause: consentCauseSchema,
      phoneE164: z.string().nullable(),
      memberName: z.string().nullable(),
      at: instantSchema,
    }),
  ),
});
export type Contact = z.output<typeof contactSchema>;

/** A contact as the whole team may see them: without the number. */
export const recipientSchema = contactSchema.pick({
  id: true,
  name: true,
  consent: true,
  optedOut: true,
});
export type Recipient = z.output<typeof recipientSchema>;

export const patientSchema = z.object({
  id: idSchema,
  facilityId: idSchema,
  fullName: z.string(),
  firstName: z.string(),
  mrn: z.string(),
  createdAt: instantSchema,
});
export type Patient = z.output<typeof patientSchema>;

export const patientDetailSchema = patientSchema.extend({
  contacts: z.array(contactSchema),
});
export type PatientDetail = z.output<typeof patientDetailSchema>;
