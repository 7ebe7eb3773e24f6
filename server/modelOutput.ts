import { type, type ArkErrors } from 'arktype';

import { ApiError } from './apiError';

/** "Original Sin" is a subject of paintings and says nothing about an object. */
const AUTHENTICITY_PATTERN = /\b(?:authentic|original)\b(?! sin\b)/i;

const scopeSchema = type({ isInScope: 'boolean' });

function containsAuthenticityClaim(reply: object): boolean {
  return Object.values(reply).some((value) => AUTHENTICITY_PATTERN.test(String(value)));
}

/** Returns the reply for the client, or throws when the model's output must not reach it. */
export function convertOutputToReply<Reply extends object>(
  output: unknown,
  validateReply: (data: unknown) => Reply | ArkErrors,
): Reply {
  if (!scopeSchema.allows(output)) {
    throw new ApiError('malformed_output', 'The model output has no boolean isInScope');
  }
  if (!output.isInScope) throw new ApiError('refused', 'The request is not about an artwork');

  const reply = validateReply(output);
  if (reply instanceof type.errors) {
    // arktype's messages quote the invalid value, which must stay out of the log.
    const fieldNames = [...reply].map((error) => error.propString || 'range').join(', ');
    throw new ApiError('malformed_output', `The model output has an invalid ${fieldNames}`);
  }
  if (containsAuthenticityClaim(reply)) {
    throw new ApiError('refused', 'The model output contains an authenticity claim');
  }
  return reply;
}
