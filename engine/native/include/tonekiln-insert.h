#pragma once

#include <stdint.h>

#include "tonekiln-protocol.h"

/** Insert N serves send-and-return port N + 1, on auxiliary channels 2N and 2N + 1. */
#define TONEKILN_INSERT_COUNT (TONEKILN_SEND_RETURN_PORT_COUNT - 1)

/** A hosted stereo effect. `process` runs on the audio thread and works in place. */
typedef struct {
  void (*process)(void* context, float* left, float* right, uint32_t frame_count);
  void* context;
  /** Optional. Called before `process`, on its thread, for each control that has changed. */
  void (*set_control)(void* context, uint32_t control_index, float value);
} TonekilnInsert;
