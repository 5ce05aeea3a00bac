#pragma once

#include <webkit2/webkit2.h>

#include <filesystem>

#include "core/bridge.h"

namespace tonekiln {

constexpr char APP_URL[] = "tonekiln://app/";

struct AppSchemeOptions {
  Bridge& bridge;
  std::filesystem::path web_directory;
  /** The only remote origin that pages may reach. May be empty. */
  std::string server_url;
};

/**
 * Serves the web build, and the bridge as `POST /bridge/<topic>.<method>`. The scheme exists only
 * inside `context`, so no browser or other process can reach it.
 */
void register_app_scheme(WebKitWebContext* context, AppSchemeOptions options);

}  // namespace tonekiln
