/** The bytes that a task returns. They may lie in its own allocations or in its input. */
export class TaskOutput {
  constructor(
    public pointer: usize,
    public byteLength: i32
  ) {}
}
