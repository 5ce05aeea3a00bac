#pragma once

#include <filesystem>

#include "core/bridge.h"

struct JSRuntime;
struct JSContext;

namespace tonekiln {

/**
 * Runs desktop/runtime in QuickJS, with the globals that runtime/native.ts declares. The thread
 * that creates it makes all calls.
 */
class ScriptRuntime {
 public:
  /** The topics of `bridge` must run on the caller's thread. Throws if the script fails to load. */
  ScriptRuntime(const std::filesystem::path& script_path, Bridge& bridge);

  /** Calls the script's `handleCall`, and runs the promise jobs that follow. */
  void call_script(uint32_t call_id, const std::string& name, const Message& request);

 private:
  std::unique_ptr<JSRuntime, void (*)(JSRuntime*)> runtime_;
  std::unique_ptr<JSContext, void (*)(JSContext*)> context_;
};

}  // namespace tonekiln
