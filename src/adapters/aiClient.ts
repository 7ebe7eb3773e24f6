import { type, type ArkErrors } from 'arktype';

import { AiError, type AiFailureReason, type AiService } from '../services/ai';
import {
  AI_PATHS,
  askReplySchema,
  describePhotoReplySchema,
  estimateReplySchema,
  type AskRequest,
  type DescribePhotoRequest,
  type EstimateRequest,
} from '../services/aiProtocol';
import { stripJpegMetadata } from './jpegMetadata';
import { runWithTimeout } from './runWithTimeout';

const REQUEST_TIMEOUT_MS = 20_000;

const FAILURE_REASON_BY_STATUS: Partial<Record<number, AiFailureReason>> = {
  422: 'refused',
  429: 'rateLimited',
  504: 'timeout',
};

interface AiClientOptions {
  serverUrl: string;
  /** Resolves to a base64 JPEG that is small enough to upload. */
  compressPhoto(jpegBytes: Uint8Array): Promise<string>;
}

type RequestBody = AskRequest | EstimateRequest | DescribePhotoRequest;

interface TextResponse {
  status: number;
  text: string;
}

async function postJson(
  url: string,
  body: RequestBody,
  signal: AbortSignal,
): Promise<TextResponse> {
  try {
    const response = await fetch(url, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify(body),
      credentials: 'omit',
      signal,
    });
    return { status: response.status, text: await response.text() };
  } catch (cause) {
    throw new AiError('unreachable', `POST ${url} received no response`, { cause });
  }
}

function postWithTimeout(url: string, body: RequestBody): Promise<TextResponse> {
  const timeoutError = new AiError('timeout', `POST ${url} exceeded ${REQUEST_TIMEOUT_MS} ms`);
  return runWithTimeout(
    ({ signal }) => postJson(url, body, signal),
    REQUEST_TIMEOUT_MS,
    timeoutError,
  );
}

function parseJson(url: string, text: string): unknown {
  try {
    return JSON.parse(text);
  } catch (cause) {
    throw new AiError('malformedReply', `POST ${url} returned a body that is not JSON`, { cause });
  }
}

export function createAiClient({ serverUrl, compressPhoto }: AiClientOptions): AiService {
  async function requestReply<Reply>(
    path: string,
    body: RequestBody,
    validateReply: (data: unknown) => Reply | ArkErrors,
  ): Promise<Reply> {
    const url = serverUrl.replace(/\/$/, '') + path;
    const { status, text } = await postWithTimeout(url, body);
    if (status !== 200) {
      const reason = FAILURE_REASON_BY_STATUS[status] ?? 'serverError';
      throw new AiError(reason, `POST ${url} returned status ${status}`);
    }
    const reply = validateReply(parseJson(url, text));
    if (reply instanceof type.errors) {
      throw new AiError(
        'malformedReply',
        `POST ${url} returned an invalid reply: ${reply.summary}`,
      );
    }
    return reply;
  }

  // The iOS encoder writes an EXIF segment even when its input has none.
  async function encodePhoto(jpegBytes: Uint8Array): Promise<string> {
    return stripJpegMetadata(await compressPhoto(jpegBytes));
  }

  return {
    async ask({ jpegBytes, ...request }) {
      const body = jpegBytes ? { ...request, photoBase64: await encodePhoto(jpegBytes) } : request;
      return requestReply(AI_PATHS.ask, body, askReplySchema);
    },

    estimate(request) {
      return requestReply(AI_PATHS.estimate, request, estimateReplySchema);
    },

    async describePhoto({ language, jpegBytes }) {
      const body = { language, photoBase64: await encodePhoto(jpegBytes) };
      return requestReply(AI_PATHS.describePhoto, body, describePhotoReplySchema);
    },
  };
}
