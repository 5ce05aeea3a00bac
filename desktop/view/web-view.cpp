#include "view/web-view.h"

#include "core/library.h"
#include "core/program-directory.h"
#include "view/app-scheme.h"
#include "view/downloads.h"
#include "view/object-handle.h"
#include "view/topics.h"

namespace tonekiln {
namespace {

namespace fs = std::filesystem;

/** Keeps a page that crashes while it loads from using a whole core. */
constexpr guint RELOAD_DELAY_MILLISECONDS = 1000;
/** WebKitGTK draws its own scrollbars on top of the dialogs and screens that cover them. */
constexpr char SCROLLBAR_STYLE[] = R"(
  html div { scrollbar-color: auto; scrollbar-width: auto }
  ::-webkit-scrollbar { width: 8px; height: 8px }
  ::-webkit-scrollbar-corner { background: none }
  ::-webkit-scrollbar-thumb { background: rgb(var(--input) / 0.5); border-radius: 4px }
)";

/** Returns an empty string, or a URL that ends in a slash. */
std::string get_server_url() {
  const char* configured_url = g_getenv("TONEKILN_SERVER_URL");
  const std::string url = configured_url ? configured_url : TONEKILN_DEFAULT_SERVER_URL;
  return url.empty() || url.ends_with('/') ? url : url + '/';
}

void add_library_topics(Bridge& bridge, const fs::path& directory) {
  bridge.add_topic("sql", TopicThread::WORKER, create_sql_topic(directory, Access::READ_WRITE));
  bridge.add_topic("files", TopicThread::WORKER, create_files_topic(directory, Access::READ_WRITE));
  bridge.add_topic("keyring", TopicThread::WORKER, create_keyring_topic(directory));
  bridge.add_topic("writers", TopicThread::CALLER, create_writers_topic(directory));
}

/** Editors run side by side, and WebKit's data directory admits one process. */
WebKitWebContext* create_context(const fs::path& library_directory, std::string_view role) {
  if (role != "app") return webkit_web_context_new_ephemeral();
  const fs::path directory = library_directory / "web-view";
  const ObjectHandle<WebKitWebsiteDataManager> manager(
      webkit_website_data_manager_new("base-data-directory", directory.c_str(),
                                      "base-cache-directory", directory.c_str(), nullptr));
  return webkit_web_context_new_with_website_data_manager(manager.get());
}

void describe_shell(WebKitWebView* view, const char* role, const std::string& server_url) {
  const Json shell{{"role", role}, {"serverUrl", server_url}};
  const std::string source = "globalThis.tonekilnShell = " + shell.dump();
  const Handle<WebKitUserScript, webkit_user_script_unref> script(
      webkit_user_script_new(source.c_str(), WEBKIT_USER_CONTENT_INJECT_TOP_FRAME,
                             WEBKIT_USER_SCRIPT_INJECT_AT_DOCUMENT_START, nullptr, nullptr));
  webkit_user_content_manager_add_script(webkit_web_view_get_user_content_manager(view),
                                         script.get());
}

void style_scrollbars(WebKitWebView* view) {
  const Handle<WebKitUserStyleSheet, webkit_user_style_sheet_unref> sheet(
      webkit_user_style_sheet_new(SCROLLBAR_STYLE, WEBKIT_USER_CONTENT_INJECT_TOP_FRAME,
                                  WEBKIT_USER_STYLE_LEVEL_AUTHOR, nullptr, nullptr));
  webkit_user_content_manager_add_style_sheet(webkit_web_view_get_user_content_manager(view),
                                              sheet.get());
}

/** The app calls the server as a phone does: with a bearer token, and without CORS. */
void allow_server_requests(WebKitWebView* view, const std::string& server_url) {
  const Handle<GUri, g_uri_unref> uri(g_uri_parse(server_url.c_str(), G_URI_FLAGS_NONE, nullptr));
  if (!uri || !g_uri_get_host(uri.get())) return;
  // WebKit's patterns have no port. The content security policy restricts it.
  const std::string pattern =
      std::string(g_uri_get_scheme(uri.get())) + "://" + g_uri_get_host(uri.get()) + "/*";
  const char* const patterns[] = {pattern.c_str(), nullptr};
  webkit_web_view_set_cors_allowlist(view, patterns);
}

/** A page from any other origin would reach the bridge. */
gboolean restrict_navigation(WebKitWebView*, WebKitPolicyDecision* decision,
                             WebKitPolicyDecisionType type) {
  if (type == WEBKIT_POLICY_DECISION_TYPE_RESPONSE) return FALSE;
  WebKitNavigationAction* action = webkit_navigation_policy_decision_get_navigation_action(
      WEBKIT_NAVIGATION_POLICY_DECISION(decision));
  const std::string uri = webkit_uri_request_get_uri(webkit_navigation_action_get_request(action));
  const bool is_own = uri.starts_with(APP_URL) || uri.starts_with(std::string("blob:") + APP_URL);
  if (is_own && type == WEBKIT_POLICY_DECISION_TYPE_NAVIGATION_ACTION) return FALSE;
  webkit_policy_decision_ignore(decision);
  return TRUE;
}

/** Keeps Cut, Copy and Paste, and drops the browser's Back and Reload. */
gboolean restrict_context_menu(WebKitWebView*, WebKitContextMenu*, GdkEvent*,
                               WebKitHitTestResult* target) {
  return !webkit_hit_test_result_context_is_editable(target);
}

gboolean load_app(gpointer view) {
  webkit_web_view_load_uri(WEBKIT_WEB_VIEW(view), APP_URL);
  return G_SOURCE_REMOVE;
}

void schedule_reload(WebKitWebView* view) {
  g_timeout_add_full(G_PRIORITY_DEFAULT, RELOAD_DELAY_MILLISECONDS, load_app, g_object_ref(view),
                     g_object_unref);
}

}  // namespace

void add_web_view(GtkWindow* window, Bridge& bridge, const char* role) {
  const fs::path library_directory = create_library_directory();
  const std::string server_url = get_server_url();
  add_library_topics(bridge, library_directory);

  const ObjectHandle<WebKitWebContext> context(create_context(library_directory, role));
  webkit_web_context_set_cache_model(context.get(), WEBKIT_CACHE_MODEL_DOCUMENT_VIEWER);
  register_app_scheme(context.get(), {bridge, get_program_directory() / "web", server_url});
  handle_downloads(context.get(), window);

  auto* view = WEBKIT_WEB_VIEW(webkit_web_view_new_with_context(context.get()));
  webkit_settings_set_enable_write_console_messages_to_stdout(webkit_web_view_get_settings(view),
                                                              TRUE);
  describe_shell(view, role, server_url);
  style_scrollbars(view);
  allow_server_requests(view, server_url);
  g_signal_connect(view, "decide-policy", G_CALLBACK(restrict_navigation), nullptr);
  g_signal_connect(view, "context-menu", G_CALLBACK(restrict_context_menu), nullptr);
  g_signal_connect(view, "web-process-terminated", G_CALLBACK(schedule_reload), nullptr);
  gtk_container_add(GTK_CONTAINER(window), GTK_WIDGET(view));
  gtk_widget_grab_focus(GTK_WIDGET(view));
  load_app(view);
}

}  // namespace tonekiln
