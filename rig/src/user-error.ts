/** A refusal whose message is written for the player and is shown as it is. */
export class UserError extends Error {
  override name = 'UserError'
}
