#include "core/file-descriptor.h"
#include "view/topics.h"

namespace tonekiln {
namespace {

/** Returns the lock type as `fcntl` leaves it. */
short control_lock(const FileDescriptor& file, int command, short type) {
  struct flock lock {};
  lock.l_type = type;
  check_system_call(fcntl(file.get(), command, &lock), "fcntl");
  return lock.l_type;
}

}  // namespace

Topic create_writers_topic(const std::filesystem::path& library_directory) {
  const auto file =
      std::make_shared<FileDescriptor>(library_directory / "writers.lock", O_RDWR | O_CREAT);
  // The kernel drops this shared lock when the process ends, even by a crash.
  control_lock(*file, F_SETLK, F_RDLCK);
  const auto find_others = [file](const Message&) -> Message {
    return {{{"hasOthers", control_lock(*file, F_GETLK, F_WRLCK) != F_UNLCK}}};
  };
  return {{"findOthers", find_others}};
}

}  // namespace tonekiln
