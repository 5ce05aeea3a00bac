export const DRIVE_BLOCKS = []
