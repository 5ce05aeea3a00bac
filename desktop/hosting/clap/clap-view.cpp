#include "hosting/clap/clap-view.h"

#include <clap/ext/gui.h>

#include "core/handle.h"
#include "hosting/x11-window.h"

namespace tonekiln {
namespace {

constexpr unsigned RESIZE_INTERVAL_MILLISECONDS = 30;

const clap_plugin_gui_t* find_gui(const clap_plugin_t* plugin) {
  return find_extension<clap_plugin_gui_t>(plugin, CLAP_EXT_GUI);
}

void destroy_gui(const clap_plugin_t* plugin) { find_gui(plugin)->destroy(plugin); }

class ClapView : public EffectView {
 public:
  ClapView(ClapHost& host, GtkWindow* window) : host_(host) {
    const clap_plugin_t* plugin = host.plugin;
    gtk_container_add(GTK_CONTAINER(window), frame_);
    const clap_plugin_gui_t* gui = find_gui(plugin);
    if (!gui || !gui->create(plugin, CLAP_WINDOW_API_X11, false)) {
      throw std::runtime_error("The plug-in could not create its interface");
    }
    gui_owner_.reset(plugin);
    uint32_t width = 0, height = 0;
    gui->get_size(plugin, &width, &height);
    host.view_width = width;
    host.view_height = height;
    resize_frame();
    const clap_window_t parent{CLAP_WINDOW_API_X11, {.x11 = create_x11_window(frame_)}};
    if (!gui->set_parent(plugin, &parent)) {
      throw std::runtime_error("The plug-in could not embed its interface");
    }
    gui->show(plugin);
  }

 private:
  /** CLAP counts physical pixels on X11, and GTK logical ones. */
  void resize_frame() {
    const int scale = gtk_widget_get_scale_factor(frame_);
    gtk_widget_set_size_request(frame_, host_.view_width / scale, host_.view_height / scale);
  }

  ClapHost& host_;
  GtkWidget* const frame_ = gtk_drawing_area_new();
  Handle<const clap_plugin_t, destroy_gui> gui_owner_;
  const MainLoopTimer resize_timer_{RESIZE_INTERVAL_MILLISECONDS, [this] { resize_frame(); }};
};

}  // namespace

bool has_clap_view(const clap_plugin_t* plugin) {
  const clap_plugin_gui_t* gui = find_gui(plugin);
  return gui && gui->is_api_supported(plugin, CLAP_WINDOW_API_X11, false);
}

std::unique_ptr<EffectView> create_clap_view(ClapHost& host, GtkWindow* window) {
  return std::make_unique<ClapView>(host, window);
}

}  // namespace tonekiln
