import { z } from 'zod';

/** An e-mail address as typed, with `message` as the error of an invalid one. */
export function createEmailSchema(message?: string): z.ZodType<string, string> {
  return z
    .string()
    .trim()
    .pipe(z.email({ pattern: z.regexes.unicodeEmail, message }));
}
