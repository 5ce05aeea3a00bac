export const MEGABYTE = 1024 * 1024

export const MAX_AMP_BLOCKS = 4
export const MAX_BLOCKS = 32
export const MAX_SCENES = 8
export const MAX_NAME_LENGTH = 200
export const MAX_UNDO_STEPS = 100
export const MAX_DEVICE_CHANNELS = 16
export const MAX_PRESET_MAPPINGS = 128
export const MAX_TRIM_DB = 24

export const MIN_TEMPO_BPM = 30
export const MAX_TEMPO_BPM = 300

export const MAX_CAPTURE_BYTES = 32 * MEGABYTE
export const MAX_CAPTURE_WEIGHTS = 2_000_000
export const MAX_CAPTURE_RECEPTIVE_FIELD_SECONDS = 4
export const MAX_CAPTURE_NESTING = 4

export const MAX_IMPULSE_RESPONSE_BYTES = 100 * MEGABYTE
export const MAX_IMPULSE_RESPONSE_SECONDS = 2

export const MAX_BACKING_TRACK_SECONDS = 20 * 60
export const MAX_LOOP_SECONDS = 5 * 60
export const MAX_LOOP_TRACKS = 4

export const MAX_HOSTED_PLUGINS = 4
export const MAX_PLUGIN_CONTROLS = 8
export const MAX_PLUGIN_STATE_LENGTH = MEGABYTE
export const MAX_PLUGIN_ARCHIVE_BYTES = 200 * MEGABYTE
export const MAX_PLUGIN_ARCHIVE_FILES = 10_000

export const MAX_BACKUP_BYTES = 1024 * MEGABYTE
export const MAX_CLOUD_BACKUPS = 3
