export interface PushMessage {
  title: string
  body: string
}

export interface PushService {
  /** Resolves to the token that addresses this install. */
  register(): Promise<string>
  /** Returns a function that removes `listener`. */
  onMessage(listener: (message: PushMessage) => void): () => void
}
