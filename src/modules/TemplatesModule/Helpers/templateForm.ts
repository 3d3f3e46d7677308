import {mediaSchema} from '@core/api/schemas/media';
import {
  setupItemInput,
  stepInput,
  templateInput,
} from '@core/api/schemas/templates';
import {z} from 'zod';

export const stepFormSchema = stepInput.extend({media: z.array(mediaSchema)});
export type StepValues = z.output<typeof stepFormSchema>;
export type SetupItemValues = z.output<typeof setupItemInput>;

/** Each step and item has passed its own form's schema, and the server checks the lists. */
export const templateFormSchema = templateInput.extend({
  steps: z.array(z.custom<StepValues>()),
  setupItems: z.array(z.custom<SetupItemValues>()),
  requiredRoles: templateInput.shape.requiredRoles.unwrap(),
});
export type TemplateValues = z.input<typeof templateFormSchema>;
