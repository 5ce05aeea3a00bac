// A new Tonekiln instance plays the preset that was last open, and that preset may host Tonekiln.
// So an instance inside the scanner or the rack would start such processes without end.

#pragma once

#include <cstdlib>

namespace tonekiln {

inline constexpr char NESTED_HOSTING_VARIABLE[] = "TONEKILN_IS_HOSTED";

/** Call it before any thread starts. Child processes inherit it. */
inline void forbid_nested_hosting() { setenv(NESTED_HOSTING_VARIABLE, "1", /*overwrite=*/1); }

inline bool is_hosting_forbidden() { return std::getenv(NESTED_HOSTING_VARIABLE) != nullptr; }

}  // namespace tonekiln
