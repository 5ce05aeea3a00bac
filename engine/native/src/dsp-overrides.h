// Included in the generated C after its own macros, which it replaces with faster ones.

#pragma once

#include "linear-memory.h"

#undef MEM_ADDR
#define MEM_ADDR(memory, address, size) ((u8*)(memory) + TONEKILN_LINEAR_MEMORY_OFFSET + (address))

// These keep unused loads alive so that they can hit a guard page. There are no guard pages.
#undef FORCE_READ_INT
#undef FORCE_READ_FLOAT
#define FORCE_READ_INT(value)
#define FORCE_READ_FLOAT(value)

// These checks would slow captures by about half. The core validates every size and offset on
// entry instead, and is fuzzed as WebAssembly, which has them. Bulk copies stay checked.
#undef MEMCHECK_DEFAULT32
#undef MEMCHECK_GENERAL
#define MEMCHECK_DEFAULT32(memory, address, type)
#define MEMCHECK_GENERAL(memory, address, type)
