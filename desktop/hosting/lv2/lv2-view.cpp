#include "hosting/lv2/lv2-view.h"

#include <lv2/data-access/data-access.h>
#include <lv2/instance-access/instance-access.h>
#include <lv2/ui/ui.h>
#include <suil/suil.h>

#include <optional>

#include "hosting/main-loop-timer.h"

namespace tonekiln {
namespace {

constexpr unsigned UPDATE_INTERVAL_MILLISECONDS = 33;
constexpr uint32_t FLOAT_PROTOCOL = 0;

struct UiDescription {
  std::string uri;
  std::string type_uri;
  std::string bundle_path;
  std::string binary_path;
};

/** Other toolkits cannot share a process with GTK 3. */
std::optional<UiDescription> find_ui(const Lv2World& world, const LilvPlugin* plugin) {
  const Handle<LilvUIs, lilv_uis_free> uis(lilv_plugin_get_uis(plugin));
  LILV_FOREACH(uis, iterator, uis.get()) {
    const LilvUI* ui = lilv_uis_get(uis.get(), iterator);
    for (const char* type_uri : {LV2_UI__X11UI, LV2_UI__Gtk3UI}) {
      if (!lilv_ui_is_a(ui, world.create_uri(type_uri).get())) continue;
      return UiDescription{lilv_node_as_uri(lilv_ui_get_uri(ui)), type_uri,
                           get_node_path(lilv_ui_get_bundle_uri(ui)),
                           get_node_path(lilv_ui_get_binary_uri(ui))};
    }
  }
  return std::nullopt;
}

class Lv2View : public EffectView {
 public:
  Lv2View(Lv2ViewSource source, GtkWindow* window)
      : source_(source),
        data_access_{lilv_instance_get_descriptor(source.instance)->extension_data},
        features_(source.format,
                  {{LV2_INSTANCE_ACCESS_URI, lilv_instance_get_handle(source.instance)},
                   {LV2_DATA_ACCESS_URI, &data_access_}}),
        shown_values_(lilv_plugin_get_num_ports(source.plugin), NAN) {
    const UiDescription ui = find_ui(source.world, source.plugin).value();
    // The plug-in has gone on writing while no view was reading.
    receive_atoms([](uint32_t, uint32_t) {});
    ui_.reset(suil_instance_new(host_.get(), this, LV2_UI__Gtk3UI,
                                lilv_node_as_uri(lilv_plugin_get_uri(source.plugin)),
                                ui.uri.c_str(), ui.type_uri.c_str(), ui.bundle_path.c_str(),
                                ui.binary_path.c_str(), features_.get_array()));
    if (!ui_) throw std::runtime_error("The plug-in could not create its interface");
    gtk_container_add(GTK_CONTAINER(window), GTK_WIDGET(suil_instance_get_widget(ui_.get())));
    update_view();
  }

 private:
  static void write_port(void* context, uint32_t index, uint32_t byte_length, uint32_t protocol,
                         const void* bytes) {
    Lv2View& view = *static_cast<Lv2View*>(context);
    for (ControlPort& port : view.source_.ports.control_inputs) {
      if (port.index != index || protocol != FLOAT_PROTOCOL) continue;
      port.shared_value = view.shown_values_[index] = *static_cast<const float*>(bytes);
    }
    for (AtomPort& port : view.source_.ports.atoms) {
      if (port.index != index || !port.is_input || protocol != view.atom_protocol_) continue;
      port.queue.push(static_cast<const uint8_t*>(bytes), byte_length);
    }
  }

  static uint32_t find_port_index(void* view, const char* symbol) {
    const Lv2ViewSource& source = static_cast<Lv2View*>(view)->source_;
    const Lv2Node symbol_node(lilv_new_string(source.world.get(), symbol));
    const LilvPort* port = lilv_plugin_get_port_by_symbol(source.plugin, symbol_node.get());
    return port ? lilv_port_get_index(source.plugin, port) : LV2UI_INVALID_PORT_INDEX;
  }

  void update_view() {
    for (const ControlPort& port : source_.ports.control_inputs) show_value(port);
    for (const ControlPort& port : source_.ports.control_outputs) show_value(port);
    receive_atoms([this](uint32_t index, uint32_t byte_length) {
      suil_instance_port_event(ui_.get(), index, byte_length, atom_protocol_, atom_.data());
    });
  }

  void show_value(const ControlPort& port) {
    const float value = port.shared_value;
    if (std::exchange(shown_values_[port.index], value) == value) return;
    suil_instance_port_event(ui_.get(), port.index, sizeof(value), FLOAT_PROTOCOL, &value);
  }

  /** Calls `handle_atom(port_index, byte_length)` with each message of the plug-in in `atom_`. */
  template <typename Handler>
  void receive_atoms(Handler handle_atom) {
    for (AtomPort& port : source_.ports.atoms) {
      if (port.is_input) continue;
      while (const size_t byte_length = port.queue.pop(atom_.data(), atom_.size())) {
        handle_atom(port.index, byte_length);
      }
    }
  }

  const Lv2ViewSource source_;
  const LV2_URID atom_protocol_ = map_uri(LV2_ATOM__eventTransfer);
  LV2_Extension_Data_Feature data_access_;
  const Lv2Features features_;
  /** By port index. */
  std::vector<float> shown_values_;
  Bytes atom_ = Bytes(AtomPort::QUEUE_BYTES);
  const Handle<SuilHost, suil_host_free> host_{
      suil_host_new(write_port, find_port_index, nullptr, nullptr)};
  Handle<SuilInstance, suil_instance_free> ui_;
  const MainLoopTimer update_timer_{UPDATE_INTERVAL_MILLISECONDS, [this] { update_view(); }};
};

}  // namespace

bool has_lv2_view(const Lv2World& world, const LilvPlugin* plugin) {
  return find_ui(world, plugin).has_value();
}

std::unique_ptr<EffectView> create_lv2_view(Lv2ViewSource source, GtkWindow* window) {
  return std::make_unique<Lv2View>(source, window);
}

}  // namespace tonekiln
