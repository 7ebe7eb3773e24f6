import type {
  AskReply,
  AskRequest,
  DescribePhotoReply,
  EstimateReply,
  EstimateRequest,
} from './aiProtocol';

export interface AskInput extends Omit<AskRequest, 'photoBase64'> {
  /** Present only when the user chose to include the photo. */
  jpegBytes?: Uint8Array;
}

export interface DescribePhotoInput {
  language: string;
  jpegBytes: Uint8Array;
}

/** Every method rejects with `AiError` when the backend gives no usable reply. */
export interface AiService {
  ask(input: AskInput): Promise<AskReply>;
  estimate(input: EstimateRequest): Promise<EstimateReply>;
  describePhoto(input: DescribePhotoInput): Promise<DescribePhotoReply>;
}

export type AiFailureReason =
  'timeout' | 'unreachable' | 'refused' | 'rateLimited' | 'serverError' | 'malformedReply';

export class AiError extends Error {
  override readonly name = 'AiError';
  readonly reason: AiFailureReason;

  constructor(reason: AiFailureReason, message: string, options?: ErrorOptions) {
    super(message, options);
    this.reason = reason;
  }
}
