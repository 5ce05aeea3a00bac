// Only a real-time instance has this subsystem. A beat is a quarter note in every meter, and a
// pulse is the note that the meter counts. Times in beats are f64.

export const MAX_PULSES_PER_BAR = 12
export const MAX_SUBDIVISIONS = 4
export const MAX_STEPS_PER_BAR = 24
/** The bars of a pattern's groove and of its fills together. */
export const MAX_PATTERN_BARS = 8
export const DRUM_VOICE_COUNT = 11
export const LOOP_TRACK_COUNT = 4
export const MAX_SONG_STEPS = 256
export const MAX_TRACK_CUES = 64
/** In place of a loop track's index. */
export const SELECTED_LOOP_TRACK = -1

/** What a button or a foot switch does. */
export enum PracticeAction {
  TapTempo,
  ToggleMetronome,
  ToggleDrums,
  PlayFill,
  StopAll,
  ToggleBackingTrack,
  /** Also returns to the start. */
  StopBackingTrack,
  /** The one-switch looper. Two quick presses stop the loop. */
  PressLoopSwitch,
  /** Optional. After a long press it undoes or redoes, or clears a stopped loop. */
  ReleaseLoopSwitch,
  /** Starts or ends a recording or an overdub. */
  RecordLoop,
  PlayLoop,
  StopLoop,
  UndoLoop,
  RedoLoop,
  ClearLoop,
  ToggleAllLoops,
  SelectLoop,
  SelectNextLoop,
}

export enum PracticeCommand {
  /** PracticeAction, trackIndex or `SELECTED_LOOP_TRACK` */
  PerformAction = 0x600,
  /** pulsesPerBar, pulsesPerBeat (1 or 2) */
  SetMeter,
  /** f32 gain, subdivisionCount, then a PulseAccent for each of `MAX_PULSES_PER_BAR` */
  SetMetronome,
  /** f32 stepBpm (0 is off), barInterval, f32 targetBpm */
  SetTrainer,
  /** f32 gain, f32 swing (0.5 is straight), fillInterval in bars (0 is never) */
  SetDrums,
  /**
   * stepsPerBar, swingSteps (the steps in a swung note; 0 for none), grooveBarCount, fillCount,
   * then a velocity byte for each DrumVoice of each step of each bar
   */
  SetDrumPattern,
  /**
   * trackCount, isSnappedToBars, countInBars, roundTripFrames, f32 maxSeconds, isSongOrder, then a
   * byte with the trackIndex of each step of the song
   */
  SetLooper,
  /** trackIndex, f32 gain, f32 pan */
  SetLoopMix,
  /** trackIndex, streamId, frameCount, f64 tempoBpm, f64 lengthBeats. Aborts the track's take. */
  OpenLoop,
  /** As in paged-audio.ts */
  WriteLoopPage,
  OpenBackingTrack,
  WriteBackingPage,
  /** isLoading. While it is set, a start is kept for the track that is opened next. */
  SetBackingLoading,
  /** f32 gain, semitones, tempoPercent */
  SetBackingPlayback,
  /** startFrame, endFrame (0 for no loop) */
  SetBackingLoop,
  /** frame and sceneIndex of each cue, in time order */
  SetBackingCues,
  /** frame */
  SeekBackingTrack,
}

export enum PracticeEvent {
  /**
   * f32 tempoBpm, TempoSource, pulseIndex (-1 while stopped), isMetronomeOn, areDrumsOn,
   * isFillPlaying, isBackingPlaying, backingFrame, selectedTrackIndex, songStepIndex, and for each
   * loop track its LoopState, f32 positionSeconds, f32 lengthSeconds and f32 recordedPeak
   */
  Status = 0x600,
  /** f32 tempoBpm, which the engine already plays */
  TempoTapped,
  /** As in paged-audio.ts */
  LoopPageRequested,
  BackingPageRequested,
  /** streamId, f64 tempoBpm */
  TakeStarted,
  /** streamId, startFrame, then interleaved stereo f32 samples to add to the loop */
  TakeRecorded,
  /** streamId, TakeOutcome, f64 tempoBpm, f64 lengthBeats */
  TakeFinished,
  /** trackIndex, HistoryStep. The client answers every step but `Clear` with `OpenLoop`. */
  HistoryStepRequested,
  /** A first take has reached its longest length, and has closed. */
  LoopLimitReached,
}

export enum PulseAccent {
  Silent,
  Normal,
  Strong,
}

export enum DrumVoice {
  Kick,
  Snare,
  SideStick,
  ClosedHat,
  OpenHat,
  Ride,
  Crash,
  HighTom,
  MidTom,
  FloorTom,
  Cowbell,
}

export enum TempoSource {
  Rig,
  Trainer,
  Loop,
  MidiClock,
}

export enum LoopState {
  Empty,
  /** Recording starts at a coming bar or loop start. */
  Armed,
  Recording,
  /** Recording ends at a coming bar or loop start. */
  Closing,
  Playing,
  Overdubbing,
  /** Playback starts at a coming bar or song step. */
  Queued,
  Stopped,
}

export enum TakeOutcome {
  Kept,
  /** The client answers a discarded overdub with `OpenLoop`. */
  Discarded,
}

export enum HistoryStep {
  None,
  Undo,
  Redo,
  /** Redo if there is a step to redo, and undo otherwise. */
  Toggle,
  Clear,
}
