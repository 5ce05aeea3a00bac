#include "plugin/page-committer.h"

#include <dlfcn.h>
#include <link.h>
#include <sys/mman.h>
#include <unistd.h>

#include <algorithm>
#include <span>

namespace tonekiln {
namespace {

/** Leaves the contents alone. It fails before Linux 5.14, where pages then fault on first use. */
void populate_pages(uintptr_t address, size_t byte_length, int advice) {
  const size_t page_offset = address % getpagesize();
  madvise(reinterpret_cast<void*>(address - page_offset), page_offset + byte_length, advice);
}

}  // namespace

void PageCommitter::commit_engine_memory(const TonekilnEngine* engine, size_t spare_bytes) {
  const TonekilnMemory memory = tonekiln_get_memory(engine);
  const size_t required_bytes = std::min(memory.used_bytes + spare_bytes, memory.total_bytes);
  if (required_bytes <= committed_bytes_) return;
  populate_pages(reinterpret_cast<uintptr_t>(memory.start) + committed_bytes_,
                 required_bytes - committed_bytes_, MADV_POPULATE_WRITE);
  committed_bytes_ = required_bytes;
}

void map_library_pages() {
  Dl_info library;
  if (!dladdr(reinterpret_cast<void*>(map_library_pages), &library)) return;
  const auto base = reinterpret_cast<uintptr_t>(library.dli_fbase);
  const auto& header = *static_cast<const ElfW(Ehdr)*>(library.dli_fbase);
  const auto* segments = reinterpret_cast<const ElfW(Phdr)*>(base + header.e_phoff);
  for (const auto& segment : std::span(segments, header.e_phnum)) {
    if (segment.p_type != PT_LOAD) continue;
    populate_pages(base + segment.p_vaddr, segment.p_memsz, MADV_POPULATE_READ);
  }
}

}  // namespace tonekiln
