// VST3 has no Program Change event. A host sets a parameter with a special flag instead, if the
// plug-in has a program list. DPF's own such parameter is ignored while processing, and would shift
// the ids under which projects store automation. So entry.cpp appends one, and passes its values to
// DPF as channel pressure, which reaches the plug-in at its frame and which the engine never uses.

#pragma once

#include <cstdint>

namespace tonekiln {

constexpr int32_t PROGRAM_COUNT = 128;
/** Channel pressure on channel 1. */
constexpr uint8_t VST3_PROGRAM_STATUS = 0xd0;

/** A static `IUnitInfo`, with one unit and its list of `PROGRAM_COUNT` programs. */
void* get_unit_information();

/** `text` is ASCII, and shorter than 128 characters. */
void write_vst3_text(int16_t* target, const char* text);

}  // namespace tonekiln
