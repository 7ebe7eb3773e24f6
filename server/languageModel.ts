import type { AiTask } from '../src/services/aiProtocol';

export interface Prompt {
  task: AiTask;
  /** Written by the server. It contains no text from the client. */
  instructions: string;
  /** The client's fields, encoded as JSON. */
  inputJson: string;
  photoBase64?: string;
  /** JSON Schema of the output. */
  outputSchema: Record<string, unknown>;
}

export interface LanguageModel {
  /** Resolves to the model's output, parsed but not validated. Rejects with `ApiError`. */
  generateOutput(prompt: Prompt, signal: AbortSignal): Promise<unknown>;
}
