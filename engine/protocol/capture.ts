/**
 * A capture resource is a program over rows, where a row is one channel's samples in time order.
 * It is a sequence of 32-bit words: the header, the weights, the length of each buffer in frames,
 * the taps and the operations. Operations consume taps and weights in order.
 */
export enum CaptureHeaderField {
  SampleRate,
  IsRaw,
  BufferCount,
  TapCount,
  OperationCount,
  WeightCount,
}

/** The header and each operation's weights are padded to whole vectors, which load faster. */
export const WEIGHT_ALIGNMENT = 4
export const CAPTURE_HEADER_WORDS = 2 * WEIGHT_ALIGNMENT

/** A position in a row. The first tap is the program's input and the second is its output. */
export enum TapField {
  BufferIndex,
  FrameOffset,
  /** How many frames of the same row precede the tap. */
  HistoryFrames,
  Count,
}

export enum OperationField {
  Kind,
  InputCount,
  OutputCount,
  Count,
}

/**
 * An operation's taps are its inputs and then its outputs. A convolution's weights are a bias per
 * output, a rectifier factor per output, and then a weight per output for each input.
 */
export enum OperationKind {
  /** output = bias + weights · inputs */
  Convolve,
  /** output = addend + weights · inputs. The addend taps follow the outputs. */
  ConvolveResidual,
  /** `Convolve`, then `Tanh`, then sum = addend + output. Sums and addends follow the outputs. */
  ConvolveTanh,
  /** As `ConvolveTanh`, with x + factor · min(x, 0) as the activation. */
  ConvolveRectifier,
  /**
   * `ConvolveRectifier` and a `ConvolveResidual` of its result, for `FUSED_LAYER_CHANNELS` outputs.
   * The second step's addends come last, as do its weights, output by output.
   */
  ConvolveLayer,
  /** Takes its input multiplied by `TANH_INPUT_SCALE`. */
  Tanh,
  FastTanh,
  Softsign,
  /** Weights: the lower and upper knee, the slope below the lower and above the upper. */
  PiecewiseLinear,
  Multiply,
  /**
   * Weights: the hidden and the cell state. Then, for each tile, its biases and its weights for
   * each input and hidden unit: for each group of four units, the input, forget, candidate and
   * output gate. A tile is two groups; the first is three if their number is odd.
   */
  Lstm,
  Count,
}

export const INPUT_TAP_INDEX = 0
export const OUTPUT_TAP_INDEX = 1
export const FIRST_OPERATION_TAP_INDEX = 2

export const MAX_CONVOLUTION_OUTPUTS = 6
/** A convolution with at most this many outputs repeats the weights of each input in reverse. */
export const MAX_NARROW_OUTPUTS = 3
/** The width of A2 Lite. So narrow a layer would spend a third of its time between operations. */
export const FUSED_LAYER_CHANNELS = 3
export const LSTM_GATE_COUNT = 4
export const LSTM_GROUP_UNITS = 4
export const MIN_LSTM_UNITS = 2 * LSTM_GROUP_UNITS

/** The frames that one pass over the operations computes. Each row holds them after its history. */
export const PASS_FRAMES = 128
/**
 * The most frames that an operation writes beyond those by which the rows then advance. It computes
 * whole tiles, and a reset computes one without advancing.
 */
export const MAX_OVERRUN_FRAMES = 16
export const MAX_STATE_FRAMES = 8 * 1024 * 1024
export const MIN_CAPTURE_SAMPLE_RATE = 8000
export const MAX_CAPTURE_SAMPLE_RATE = 384000

/** Folding this factor into the weights makes both polynomials of the tanh kernel monic. */
export const TANH_INPUT_SCALE = 0.027752101649069466
