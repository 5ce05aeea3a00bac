#include "view/app-scheme.h"

#include "view/object-handle.h"

namespace tonekiln {
namespace {

namespace fs = std::filesystem;

constexpr char SCHEME[] = "tonekiln";
constexpr std::string_view BRIDGE_PATH = "/bridge/";
constexpr char BINARY_TYPE[] = "application/octet-stream";
constexpr char CONTENT_SECURITY_POLICY[] =
    "default-src 'self'; script-src 'self' 'wasm-unsafe-eval'; style-src 'self' 'unsafe-inline'; "
    "img-src 'self' data: blob:; media-src blob:; frame-src 'none'; object-src 'none'; "
    "base-uri 'none'; form-action 'none'; connect-src 'self' blob: ";

const std::map<fs::path, const char*> CONTENT_TYPES{
    {".css", "text/css"},  {".html", "text/html"},    {".js", "text/javascript"},
    {".png", "image/png"}, {".svg", "image/svg+xml"}, {".wasm", "application/wasm"},
};

struct BridgeResponse {
  ObjectHandle<WebKitURISchemeRequest> request;
  Handle<GBytes, g_bytes_unref> frame;
};

void refuse_request(WebKitURISchemeRequest* request, GIOErrorEnum code, const char* reason) {
  const Handle<GError, g_error_free> error(g_error_new_literal(G_IO_ERROR, code, reason));
  webkit_uri_scheme_request_finish_error(request, error.get());
}

/** A path without an extension is one of the app's routes. */
fs::path find_web_file(const fs::path& web_directory, const char* url_path) {
  const Handle<char, g_free> decoded_path(g_uri_unescape_string(url_path, nullptr));
  // Normalizing an absolute path drops every ".." that would leave the root.
  const fs::path path = ("/" / fs::path(decoded_path ? decoded_path.get() : "")).lexically_normal();
  return web_directory / (path.has_extension() ? path.relative_path() : "index.html");
}

void serve_file(WebKitURISchemeRequest* request, const AppSchemeOptions& options) {
  const fs::path path =
      find_web_file(options.web_directory, webkit_uri_scheme_request_get_path(request));
  const ObjectHandle<GFile> file(g_file_new_for_path(path.c_str()));
  const ObjectHandle<GFileInputStream> stream(g_file_read(file.get(), nullptr, nullptr));
  if (!stream) return refuse_request(request, G_IO_ERROR_NOT_FOUND, "No such file");

  const ObjectHandle<WebKitURISchemeResponse> response(
      webkit_uri_scheme_response_new(G_INPUT_STREAM(stream.get()), -1));
  const auto type = CONTENT_TYPES.find(path.extension());
  const char* content_type = type == CONTENT_TYPES.end() ? BINARY_TYPE : type->second;
  const std::string policy = CONTENT_SECURITY_POLICY + options.server_url;
  SoupMessageHeaders* headers = soup_message_headers_new(SOUP_MESSAGE_HEADERS_RESPONSE);
  soup_message_headers_append(headers, "Content-Type", content_type);
  soup_message_headers_append(headers, "Content-Security-Policy", policy.c_str());
  webkit_uri_scheme_response_set_http_headers(response.get(), headers);
  webkit_uri_scheme_response_set_content_type(response.get(), content_type);
  webkit_uri_scheme_request_finish_with_response(request, response.get());
}

Message read_body(WebKitURISchemeRequest* request) {
  const ObjectHandle<GInputStream> body(webkit_uri_scheme_request_get_http_body(request));
  if (!body) throw std::invalid_argument("The request has no body");
  const ObjectHandle<GOutputStream> copy(g_memory_output_stream_new_resizable());
  g_output_stream_splice(copy.get(), body.get(), G_OUTPUT_STREAM_SPLICE_NONE, nullptr, nullptr);
  GMemoryOutputStream* memory = G_MEMORY_OUTPUT_STREAM(copy.get());
  return decode_frame({static_cast<const uint8_t*>(g_memory_output_stream_get_data(memory)),
                       g_memory_output_stream_get_data_size(memory)});
}

/** [main thread] */
gboolean send_bridge_response(gpointer data) {
  const std::unique_ptr<BridgeResponse> response(static_cast<BridgeResponse*>(data));
  GBytes* frame = response->frame.get();
  const ObjectHandle<GInputStream> stream(g_memory_input_stream_new_from_bytes(frame));
  webkit_uri_scheme_request_finish(response->request.get(), stream.get(), g_bytes_get_size(frame),
                                   BINARY_TYPE);
  return G_SOURCE_REMOVE;
}

void call_bridge(WebKitURISchemeRequest* request, Bridge& bridge, const std::string& name) {
  Message message = read_body(request);
  g_object_ref(request);
  bridge.dispatch(name, std::move(message), [request](const Message& reply) {
    const Bytes frame = encode_frame(reply);
    auto response = std::make_unique<BridgeResponse>();
    response->request.reset(request);
    response->frame.reset(g_bytes_new(frame.data(), frame.size()));
    g_idle_add_full(G_PRIORITY_DEFAULT, send_bridge_response, response.release(), nullptr);
  });
}

void handle_request(WebKitURISchemeRequest* request, gpointer data) try {
  const auto& options = *static_cast<const AppSchemeOptions*>(data);
  if (!g_str_has_prefix(webkit_uri_scheme_request_get_uri(request), APP_URL)) {
    return refuse_request(request, G_IO_ERROR_HOST_NOT_FOUND, "No such host");
  }
  const std::string path = webkit_uri_scheme_request_get_path(request);
  if (!path.starts_with(BRIDGE_PATH)) return serve_file(request, options);
  call_bridge(request, options.bridge, path.substr(BRIDGE_PATH.size()));
} catch (const std::exception& error) {
  refuse_request(request, G_IO_ERROR_INVALID_DATA, error.what());
}

}  // namespace

void register_app_scheme(WebKitWebContext* context, AppSchemeOptions options) {
  webkit_web_context_register_uri_scheme(
      context, SCHEME, handle_request, new AppSchemeOptions(std::move(options)),
      [](gpointer data) { delete static_cast<AppSchemeOptions*>(data); });
  // Web Crypto exists only in a secure context.
  webkit_security_manager_register_uri_scheme_as_secure(
      webkit_web_context_get_security_manager(context), SCHEME);
}

}  // namespace tonekiln
