#pragma once

#include <fcntl.h>
#include <unistd.h>

#include <filesystem>
#include <system_error>
#include <utility>

namespace tonekiln {

/** Returns `result`, or throws `errno` if it is negative. */
template <typename Result>
Result check_system_call(Result result, const std::string& subject) {
  if (result < 0) throw std::system_error(errno, std::generic_category(), subject);
  return result;
}

class FileDescriptor {
 public:
  explicit FileDescriptor(int descriptor) : descriptor_(descriptor) {}

  FileDescriptor(const std::filesystem::path& path, int flags)
      : descriptor_(check_system_call(open(path.c_str(), flags | O_CLOEXEC, 0600), path.native())) {
  }

  FileDescriptor(FileDescriptor&& other) : descriptor_(std::exchange(other.descriptor_, -1)) {}

  ~FileDescriptor() {
    if (descriptor_ >= 0) close(descriptor_);
  }

  int get() const { return descriptor_; }

 private:
  int descriptor_;
};

}  // namespace tonekiln
