import { ValidateBy, type ValidationError } from 'class-validator';

export interface Problem {
  path: string[];
  /** Starts with the field's name, and never repeats its value. */
  message: string;
}

/** A text field that passes `test`. Otherwise the message is "<field> <rule>". */
export const IsTextThat = (
  test: (text: string) => boolean,
  rule: string,
): PropertyDecorator =>
  ValidateBy({
    name: rule,
    validator: {
      validate: (value) => typeof value === 'string' && test(value),
      defaultMessage: () => `$property ${rule}`,
    },
  });

/** The first broken rule of each field, nested ones included. */
export const listProblems = (
  errors: readonly ValidationError[],
  parent: string[] = [],
): Problem[] =>
  errors.flatMap(({ property, constraints = {}, children = [] }) => {
    const path = [...parent, property];
    const [message] = Object.values(constraints);
    return message ? [{ path, message }] : listProblems(children, path);
  });
