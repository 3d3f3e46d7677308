import {ApiError} from '@core/api/ApiError';
import describeError from '@helpers/describeError';
import {zodResolver} from '@hookform/resolvers/zod';
import {
  useForm,
  type Control,
  type DefaultValues,
  type FieldPath,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import {z} from 'zod';

export type SchemaForm<
  Values extends FieldValues,
  Output = Values,
> = UseFormReturn<Values, unknown, Output> & {
  submit(): void;
};

/** A `Control` of any form with these `Values`, whatever its schema turns them into. */
export type FormControl<Values extends FieldValues> = Control<
  Values,
  unknown,
  FieldValues
>;

/** A form checked by one of the API's schemas. If `onSubmit` rejects, the error shows beside its field and the input is kept. */
export default function useSchemaForm<
  Values extends FieldValues,
  Output extends FieldValues,
>(
  schema: z.ZodType<Output, Values>,
  defaultValues: NoInfer<DefaultValues<Values>>,
  onSubmit: (output: Output) => unknown,
): SchemaForm<Values, Output> {
  const form = useForm<Values, unknown, Output>({
    resolver: zodResolver(schema),
    defaultValues,
  });

  const handleSubmit = form.handleSubmit(async output => {
    try {
      await onSubmit(output);
    } catch (error) {
      const fieldErrors = Object.entries(
        error instanceof ApiError ? (error.details.fields ?? {}) : {},
      ) as [FieldPath<Values>, string][];
      // A list has no single input to show an error beside.
      const visibleErrors = fieldErrors.filter(([path]) =>
        ['string', 'number'].includes(typeof form.getValues(path)),
      );
      visibleErrors.forEach(([path, message]) =>
        form.setError(path, {message}),
      );
      if (visibleErrors.length === 0) {
        form.setError('root', {message: describeError(error)});
      }
    }
  });

  const {isSubmitting} = form.formState;
  function submit(): void {
    if (!isSubmitting) {
      void handleSubmit();
    }
  }

  return {...form, submit};
}
