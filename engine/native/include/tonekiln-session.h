// What JavaScript needs of an engine. A session is an instance with a worker thread, which buffers
// packets in both directions and does all the work of an offline instance.
//
// Any thread but the audio thread may make these calls, also with an id that has been closed.

#pragma once

#include <stddef.h>
#include <stdint.h>

#ifdef __cplusplus
extern "C" {
#endif

/** Returns the session's id, or 0 if the engine could not be created. */
int32_t tonekiln_open_offline_session(int32_t sample_rate);

void tonekiln_close_session(int32_t session_id);

/** For a reload of the JavaScript runtime. */
void tonekiln_close_all_sessions(void);

/** Takes a packet for the DSP core, or a command of engine/protocol/session.ts. */
void tonekiln_send_packet(int32_t session_id, const void* packet, size_t byte_length);

/** Blocks until there is a packet to read. Returns its byte length, or 0 once the session closes.
 */
int32_t tonekiln_wait_for_packet(int32_t session_id);

/**
 * Moves the first packet into `packet` if `byte_length` is its length. Returns the byte length of
 * the packet that is first afterwards, or 0 if there is none.
 */
int32_t tonekiln_read_packet(int32_t session_id, void* packet, size_t byte_length);

#ifdef __cplusplus
}
#endif
