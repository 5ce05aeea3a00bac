// The embedder's side of wabt's wasm-rt.h. Its stock implementation either reserves gigabytes and
// installs signal handlers, or commits a whole arena for every offline instance.

#include "wasm-runtime.h"

#include <pthread.h>
#include <setjmp.h>

#include "linear-memory.h"

namespace {

/** A `thread_local` in a loaded library allocates on first use, here in the audio callback. */
struct ThreadKey {
  ThreadKey() { pthread_key_create(&key, nullptr); }
  ~ThreadKey() { pthread_key_delete(key); }
  pthread_key_t key;
};

struct TrapHandler {
  sigjmp_buf target;
  volatile wasm_rt_trap_t trap = WASM_RT_TRAP_NONE;
};

const ThreadKey current_handler;

static_assert(sizeof(wasm_rt_memory_t) <= TONEKILN_LINEAR_MEMORY_OFFSET);

}  // namespace

wasm_rt_trap_t tonekiln::catch_trap(void (*function)(void*), void* context) {
  TrapHandler handler;
  pthread_setspecific(current_handler.key, &handler);
  // Saving the signal mask would be a system call.
  if (sigsetjmp(handler.target, 0) == 0) function(context);
  return handler.trap;
}

void wasm_rt_trap(wasm_rt_trap_t trap) {
  auto* handler = static_cast<TrapHandler*>(pthread_getspecific(current_handler.key));
  handler->trap = trap;
  siglongjmp(handler->target, 1);
}

const char* wasm_rt_strerror(wasm_rt_trap_t trap) {
  switch (trap) {
    case WASM_RT_TRAP_OOB:
      return "Out-of-bounds memory access";
    case WASM_RT_TRAP_INT_OVERFLOW:
      return "Integer overflow";
    case WASM_RT_TRAP_DIV_BY_ZERO:
      return "Integer division by zero";
    case WASM_RT_TRAP_UNREACHABLE:
      return "Unreachable instruction";
    default:
      return "Invalid operation";
  }
}

bool wasm_rt_is_initialized() { return true; }

/** `DspModule` has already allocated the memory and set `max_pages` to its capacity. */
void wasm_rt_allocate_memory(wasm_rt_memory_t* memory, uint64_t initial_pages, uint64_t, bool,
                             uint32_t page_size) {
  memory->data = reinterpret_cast<uint8_t*>(memory) + TONEKILN_LINEAR_MEMORY_OFFSET;
  memory->page_size = page_size;
  wasm_rt_grow_memory(memory, initial_pages);
}

uint64_t wasm_rt_grow_memory(wasm_rt_memory_t* memory, uint64_t added_pages) {
  const uint64_t previous_pages = memory->pages;
  if (added_pages > memory->max_pages - previous_pages) return UINT64_MAX;
  memory->pages += added_pages;
  memory->size = memory->pages * memory->page_size;
  memory->data_end = memory->data + memory->size;
  return previous_pages;
}

void wasm_rt_free_memory(wasm_rt_memory_t*) {}

void wasm_rt_allocate_funcref_table(wasm_rt_funcref_table_t* table, uint32_t size,
                                    uint32_t max_size) {
  table->data = static_cast<wasm_rt_funcref_t*>(calloc(size, sizeof(wasm_rt_funcref_t)));
  // Without the memory, filling the empty table traps.
  table->size = table->data ? size : 0;
  table->max_size = max_size;
}

void wasm_rt_free_funcref_table(wasm_rt_funcref_table_t* table) { free(table->data); }
