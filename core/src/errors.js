/**
 * A refusal by a business rule. `code` selects the text that the user sees,
 * `details` fills its placeholders, and `details.field` names the form field.
 */
export class DomainError extends Error {
  constructor(code, message, details = {}) {
    super(message);
    this.name = 'DomainError';
    this.code = code;
    this.details = details;
  }
}

/** Returns the parsed value, or throws the first issue as a DomainError. */
export function parseOrThrow(schema, value) {
  const result = schema.safeParse(value);
  if (result.success) {
    return result.data;
  }
  const [issue] = result.error.issues;
  const isErrorCode = /^\w+$/.test(issue.message);
  throw new DomainError(
    isErrorCode ? issue.message : 'invalidValue',
    `Invalid ${issue.path.join('.')}: ${issue.message}`,
    {field: issue.path[issue.path.length - 1]},
  );
}
