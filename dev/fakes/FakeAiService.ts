import {
  AiError,
  type AiFailureReason,
  type AiService,
  type AskInput,
  type DescribePhotoInput,
} from '../../src/services/ai';
import type {
  AskReply,
  DescribePhotoReply,
  EstimateReply,
  EstimateRequest,
} from '../../src/services/aiProtocol';
import { CANNED_ANSWER, CANNED_DESCRIPTION, CANNED_ESTIMATE } from './cannedAiReplies';

const FAILURE_REASON_BY_MODE = {
  timeout: 'timeout',
  fail: 'serverError',
  refuse: 'refused',
} as const satisfies Record<string, AiFailureReason>;

/** In `defer` mode a request stays pending until `resolveDeferredRequests` is called. */
type FakeAiMode = 'succeed' | 'defer' | keyof typeof FAILURE_REASON_BY_MODE;

type RecordedRequest =
  | { task: 'ask'; input: AskInput }
  | { task: 'estimate'; input: EstimateRequest }
  | { task: 'describePhoto'; input: DescribePhotoInput };

export class FakeAiService implements AiService {
  mode: FakeAiMode = 'succeed';
  readonly requests: RecordedRequest[] = [];
  private readonly deferredResolvers: (() => void)[] = [];

  ask(input: AskInput): Promise<AskReply> {
    return this.handleRequest({ task: 'ask', input }, CANNED_ANSWER);
  }

  estimate(input: EstimateRequest): Promise<EstimateReply> {
    return this.handleRequest({ task: 'estimate', input }, CANNED_ESTIMATE);
  }

  describePhoto(input: DescribePhotoInput): Promise<DescribePhotoReply> {
    return this.handleRequest({ task: 'describePhoto', input }, CANNED_DESCRIPTION);
  }

  resolveDeferredRequests(): void {
    for (const resolve of this.deferredResolvers.splice(0)) resolve();
  }

  private async handleRequest<Reply>(request: RecordedRequest, reply: Reply): Promise<Reply> {
    this.requests.push(request);
    if (this.mode === 'defer') {
      await new Promise<void>((resolve) => this.deferredResolvers.push(resolve));
    } else if (this.mode !== 'succeed') {
      throw new AiError(FAILURE_REASON_BY_MODE[this.mode], `FakeAiService.mode is "${this.mode}"`);
    }
    return reply;
  }
}
