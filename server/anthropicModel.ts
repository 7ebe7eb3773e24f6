import Anthropic, { APIConnectionTimeoutError, APIError, RateLimitError } from '@anthropic-ai/sdk';

import { ApiError } from './apiError';
import type { LanguageModel, Prompt } from './languageModel';

/** Includes any reasoning tokens; the reply schemas limit the visible text further. */
const MAX_OUTPUT_TOKENS = 2048;

export interface ProviderSettings {
  apiKey: string;
  baseUrl: string;
  modelName: string;
  timeoutMs: number;
}

function buildContent({ inputJson, photoBase64 }: Prompt): Anthropic.ContentBlockParam[] {
  const textBlock = { type: 'text', text: inputJson } as const;
  if (photoBase64 === undefined) return [textBlock];
  return [
    { type: 'image', source: { type: 'base64', media_type: 'image/jpeg', data: photoBase64 } },
    textBlock,
  ];
}

// The provider's own message can quote the request, so only its status is kept.
function convertProviderError(error: unknown): ApiError {
  if (error instanceof APIConnectionTimeoutError) {
    return new ApiError('provider_timeout', 'The provider request timed out');
  }
  if (error instanceof RateLimitError) {
    return new ApiError('provider_rate_limited', 'The provider returned status 429');
  }
  if (error instanceof APIError) {
    const outcome = error.status === undefined ? 'no response' : `status ${error.status}`;
    return new ApiError('provider_error', `The provider returned ${outcome}`);
  }
  return new ApiError('malformed_output', 'The provider response is unreadable');
}

function parseOutput(message: Anthropic.Message): unknown {
  if (message.stop_reason === 'refusal') throw new ApiError('refused', 'The model refused');
  if (message.stop_reason !== 'end_turn') {
    throw new ApiError('malformed_output', `The model's stop_reason is ${message.stop_reason}`);
  }
  try {
    return JSON.parse(message.content.find((block) => block.type === 'text')?.text ?? '');
  } catch {
    throw new ApiError('malformed_output', 'The model output is not JSON');
  }
}

export function createAnthropicModel(settings: ProviderSettings): LanguageModel {
  const client = new Anthropic({
    apiKey: settings.apiKey,
    baseURL: settings.baseUrl,
    timeout: settings.timeoutMs,
    // A retry would outlast the app's timeout and bypass the daily cap.
    maxRetries: 0,
    // The SDK's debug log and traces can contain request bodies.
    logLevel: 'off',
    openTelemetry: false,
  });

  return {
    async generateOutput(prompt, signal) {
      const message = await client.messages
        .create(
          {
            model: settings.modelName,
            max_tokens: MAX_OUTPUT_TOKENS,
            system: prompt.instructions,
            messages: [{ role: 'user', content: buildContent(prompt) }],
            output_config: { format: { type: 'json_schema', schema: prompt.outputSchema } },
          },
          { signal },
        )
        .catch((error: unknown) => {
          throw convertProviderError(error);
        });
      return parseOutput(message);
    },
  };
}
