// Long audio stays with the client, and the engine asks for the pages that it will soon play. Each
// user of this protocol assigns its own codes to three messages:
//   open command:   streamId, channelCount (1 or 2), frameCount
//   request event:  streamId, pageIndex
//   write command:  streamId, pageIndex, then for each channel the page's f32 samples

/** Every page but the last has this length. */
export const PAGE_FRAMES = 4096
export const MAX_STREAM_FRAMES = 1 << 30
