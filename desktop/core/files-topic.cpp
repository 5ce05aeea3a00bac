#include <algorithm>

#include "core/file-descriptor.h"
#include "core/library.h"

namespace tonekiln {
namespace {

namespace fs = std::filesystem;

constexpr std::string_view NAME_CHARACTERS =
    "ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789._-";

/** No valid name leaves its directory. */
const std::string& check_name(const std::string& name) {
  const bool has_valid_characters = name.find_first_not_of(NAME_CHARACTERS) == std::string::npos;
  if (has_valid_characters && !name.empty() && name.front() != '.') return name;
  throw std::invalid_argument("Invalid name in a file store path: " + name);
}

class FileStore {
 public:
  explicit FileStore(fs::path root) : root_(std::move(root)) {}

  Message get_size(const Message& request) const {
    const fs::path path = resolve_path(request.fields.at("path"));
    return {{{"size", fs::exists(path) ? Json(fs::file_size(path)) : Json()}}};
  }

  Message read_range(const Message& request) const {
    const fs::path path = resolve_path(request.fields.at("path"));
    const FileDescriptor file(path, O_RDONLY);
    const uintmax_t length = request.fields.at("length");
    Bytes bytes(std::min(length, fs::file_size(path)));
    const off_t offset = request.fields.at("offset");
    bytes.resize(check_system_call(pread(file.get(), bytes.data(), bytes.size(), offset), "pread"));
    return {.bytes = std::move(bytes)};
  }

  Message list_directory(const Message& request) const {
    const fs::path directory = root_ / check_name(request.fields.at("directory"));
    Json names = Json::array();
    if (fs::exists(directory)) {
      for (const auto& entry : fs::directory_iterator(directory)) {
        names.push_back(entry.path().filename().string());
      }
    }
    return {{{"names", std::move(names)}}};
  }

  Message append_bytes(const Message& request) const {
    const fs::path path = resolve_path(request.fields.at("path"));
    fs::create_directories(path.parent_path());
    const FileDescriptor file(path, O_WRONLY | O_CREAT | O_APPEND);
    for (std::span bytes(request.bytes); !bytes.empty();) {
      bytes =
          bytes.subspan(check_system_call(write(file.get(), bytes.data(), bytes.size()), "write"));
    }
    return {};
  }

  /** Flushes the content and the new name, because a database row is about to refer to them. */
  Message move_file(const Message& request) const {
    const fs::path source = resolve_path(request.fields.at("sourcePath"));
    const fs::path destination = resolve_path(request.fields.at("destinationPath"));
    check_system_call(fsync(FileDescriptor(source, O_RDONLY).get()), "fsync");
    fs::create_directories(destination.parent_path());
    fs::rename(source, destination);
    check_system_call(fsync(FileDescriptor(destination.parent_path(), O_RDONLY).get()), "fsync");
    return {};
  }

  Message remove_file(const Message& request) const {
    fs::remove(resolve_path(request.fields.at("path")));
    return {};
  }

 private:
  /** `path` is `directory/name`. */
  fs::path resolve_path(const std::string& path) const {
    const size_t separator = path.find('/');
    if (separator == std::string::npos) throw std::invalid_argument("No directory in path " + path);
    return root_ / check_name(path.substr(0, separator)) / check_name(path.substr(separator + 1));
  }

  const fs::path root_;
};

}  // namespace

Topic create_files_topic(const fs::path& library_directory, Access access) {
  const auto store = std::make_shared<FileStore>(library_directory / "files");
  Topic topic{
      {"getSize", bind_method(store, &FileStore::get_size)},
      {"read", bind_method(store, &FileStore::read_range)},
      {"list", bind_method(store, &FileStore::list_directory)},
  };
  if (access == Access::READ_ONLY) return topic;
  topic.insert({
      {"append", bind_method(store, &FileStore::append_bytes)},
      {"move", bind_method(store, &FileStore::move_file)},
      {"remove", bind_method(store, &FileStore::remove_file)},
  });
  return topic;
}

}  // namespace tonekiln
