/** A push service. The phone entry provides `register`, and PUSH_CHANNEL_MODULE provides `notify`. */
export interface PushChannel {
  /** Asks for permission, and resolves to this device's token, or to null if it is denied. */
  register(): Promise<string | null>;
  /** `pushToken` is the token that the member's device registered last, if any. */
  notify(
    memberId: string,
    text: string,
    pushToken: string | null,
  ): Promise<void>;
}
