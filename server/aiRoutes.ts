import { getConnInfo } from '@hono/node-server/conninfo';
import { type, type ArkErrors } from 'arktype';
import { Hono, type Context } from 'hono';
import { createMiddleware } from 'hono/factory';

import {
  AI_PATHS,
  MAX_PHOTO_BASE64_LENGTH,
  askReplySchema,
  askRequestSchema,
  describePhotoReplySchema,
  describePhotoRequestSchema,
  estimateReplySchema,
  estimateRequestSchema,
} from '../src/services/aiProtocol';
import { ApiError } from './apiError';
import { getClientKey } from './clientKey';
import type { LanguageModel, Prompt } from './languageModel';
import { convertOutputToReply } from './modelOutput';
import { buildAskPrompt, buildDescribePhotoPrompt, buildEstimatePrompt } from './prompts';
import { createRequestLimiter, type RequestLimits } from './requestLimiter';

/** Holds every text field at its maximum length, at three UTF-8 bytes a code unit. */
const MAX_TEXT_BYTE_COUNT = 64_000;
const MAX_BODY_BYTE_COUNT = MAX_PHOTO_BASE64_LENGTH + MAX_TEXT_BYTE_COUNT;

export interface AiRouteOptions {
  model: LanguageModel;
  limits: RequestLimits;
  /** The number of reverse proxies that append to X-Forwarded-For. */
  trustedProxyCount: number;
}

interface AiEnv {
  Variables: { clientKey: string };
}

interface Endpoint<Request, Reply> {
  validateRequest(data: unknown): Request | ArkErrors;
  buildPrompt(request: Request): Prompt;
  validateReply(data: unknown): Reply | ArkErrors;
}

// Hono's bodyLimit opens the body stream. Node then cannot drain a rejected body, and resets the
// connection under the client's next request.
const limitBodySize = createMiddleware(async (context, next) => {
  const contentLength = context.req.header('Content-Length');
  if (contentLength === undefined) {
    throw new ApiError('length_required', 'Content-Length is required');
  }
  if (Number(contentLength) > MAX_BODY_BYTE_COUNT) {
    throw new ApiError('body_too_large', `The body exceeds ${MAX_BODY_BYTE_COUNT} bytes`);
  }
  await next();
});

async function readJsonBody(context: Context): Promise<unknown> {
  // Requiring this type makes browsers send a preflight, so a web page cannot call the endpoints.
  if (!context.req.header('Content-Type')?.startsWith('application/json')) {
    throw new ApiError('invalid_request', 'Content-Type must be application/json');
  }
  return context.req.json().catch(() => {
    throw new ApiError('invalid_request', 'The body is not JSON');
  });
}

export function createAiRoutes({ model, limits, trustedProxyCount }: AiRouteOptions): Hono<AiEnv> {
  const routes = new Hono<AiEnv>();
  const limiter = createRequestLimiter(limits);

  const limitClientRate = createMiddleware<AiEnv>(async (context, next) => {
    const clientKey = getClientKey({
      socketAddress: getConnInfo(context).remote.address ?? '',
      forwardedFor: context.req.header('X-Forwarded-For'),
      trustedProxyCount,
    });
    await limiter.countRequest(clientKey);
    context.set('clientKey', clientKey);
    await next();
  });

  function addEndpoint<Request, Reply extends object>(
    path: string,
    endpoint: Endpoint<Request, Reply>,
  ): void {
    routes.post(path, limitClientRate, limitBodySize, async (context) => {
      const request = endpoint.validateRequest(await readJsonBody(context));
      if (request instanceof type.errors) {
        const [error] = request;
        const fieldName = error?.propString || 'The body';
        throw new ApiError('invalid_request', `${fieldName} must be ${error?.expected}`);
      }
      await limiter.countModelCall(context.get('clientKey'));
      const prompt = endpoint.buildPrompt(request);
      const output = await model.generateOutput(prompt, context.req.raw.signal);
      const reply: object = convertOutputToReply(output, endpoint.validateReply);
      return context.json(reply, 200, { 'Cache-Control': 'no-store' });
    });
  }

  addEndpoint(AI_PATHS.ask, {
    validateRequest: askRequestSchema,
    buildPrompt: buildAskPrompt,
    validateReply: askReplySchema,
  });
  addEndpoint(AI_PATHS.estimate, {
    validateRequest: estimateRequestSchema,
    buildPrompt: buildEstimatePrompt,
    validateReply: estimateReplySchema,
  });
  addEndpoint(AI_PATHS.describePhoto, {
    validateRequest: describePhotoRequestSchema,
    buildPrompt: buildDescribePhotoPrompt,
    validateReply: describePhotoReplySchema,
  });
  return routes;
}
