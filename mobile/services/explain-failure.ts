import { UserError } from '@tonekiln/rig/user-error'

/** A native module's own messages are for developers, so they become the `cause`. */
export function explainFailure<Result>(call: Promise<Result>, message: string): Promise<Result> {
  return call.catch((cause: unknown) => {
    throw new UserError(message, { cause })
  })
}
