type FieldMeta = { errors: readonly ({ message: string } | undefined)[] };

/** The first validation message of a react-form field. */
export function getFieldError({ errors }: FieldMeta): string | undefined {
  return errors[0]?.message;
}
