/** The most frames that one call of the module's `process` export accepts. */
export const MAX_BLOCK_FRAMES = 4096
/** The core divides every block into chunks of at most this many frames. */
export const MAX_CHUNK_FRAMES = 128

/** Channels below this index belong to the audio device. The rest serve send-and-return ports. */
export const FIRST_AUXILIARY_CHANNEL = 16
export const MAX_CHANNELS = 32

export const MIN_SAMPLE_RATE = 8000
export const MAX_SAMPLE_RATE = 384000

export const MAX_PACKET_BYTES = 256 * 1024
/** Every command and event starts with `[u32 code][u32 payload byteLength]`. */
export const MESSAGE_HEADER_BYTES = 8
/** The most bulk data in one message, which leaves room in its packet for a few small messages. */
export const MAX_PIECE_BYTES = MAX_PACKET_BYTES - 4096

export const DEFAULT_ARENA_BYTES = 128 * 1024 * 1024
export const MAX_ARENA_BYTES = 1024 * 1024 * 1024

export const MAX_BLOCK_PARAMETERS = 64
/** The longest latency that the graph compensates. */
export const MAX_LATENCY_FRAMES = 8192
