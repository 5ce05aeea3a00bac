// A program's own definitions of C library functions also serve the plug-ins that it loads.

#include "real-time-probe.h"

#include <dlfcn.h>
#include <pthread.h>
#include <sys/resource.h>

namespace {

thread_local tonekiln::RealTimeViolations* counts = nullptr;

long count_page_faults() {
  rusage usage;
  getrusage(RUSAGE_THREAD, &usage);
  return usage.ru_minflt + usage.ru_majflt;
}

}  // namespace

tonekiln::RealTimeProbe::RealTimeProbe(RealTimeViolations& violations) {
  counts = &violations;
  counts->pageFaultCount -= count_page_faults();
}

tonekiln::RealTimeProbe::~RealTimeProbe() {
  counts->pageFaultCount += count_page_faults();
  counts = nullptr;
}

extern "C" {

void* __libc_malloc(size_t byte_length);
void __libc_free(void* pointer);

[[gnu::visibility("default")]] void* malloc(size_t byte_length) noexcept {
  if (counts) counts->allocationCount++;
  return __libc_malloc(byte_length);
}

[[gnu::visibility("default")]] void free(void* pointer) noexcept {
  if (counts) counts->allocationCount++;
  __libc_free(pointer);
}

[[gnu::visibility("default")]] int pthread_mutex_lock(pthread_mutex_t* mutex) noexcept {
  static void* const lock_mutex = dlsym(RTLD_NEXT, "pthread_mutex_lock");
  if (counts) counts->lockCount++;
  return reinterpret_cast<decltype(&pthread_mutex_lock)>(lock_mutex)(mutex);
}
}
