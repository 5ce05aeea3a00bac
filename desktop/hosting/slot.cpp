#include "hosting/slot.h"

#include "hosting/x11-window.h"

namespace tonekiln {

Slot::Slot(std::unique_ptr<Effect> effect, SetInsert set_insert)
    : effect_(std::move(effect)), set_insert_(std::move(set_insert)) {
  assign_controls(Json::array());
  set_insert_(&insert_);
}

Slot::~Slot() { set_insert_(nullptr); }

void Slot::set_parameter(const std::string& parameter_id, float value) {
  const int index = find_parameter_index(parameter_id);
  if (index != NO_PARAMETER) effect_->set_value(index, value);
}

void Slot::assign_controls(const Json& parameter_ids) {
  for (size_t index = 0; index < TONEKILN_PLUGIN_CONTROL_COUNT; index++) {
    parameter_indices_[index] =
        index < parameter_ids.size() ? find_parameter_index(parameter_ids[index]) : NO_PARAMETER;
  }
}

bool Slot::has_window() const { return has_x11_display() && effect_->has_view(); }

void Slot::show_window() {
  if (!window_) {
    Handle<GtkWidget, gtk_widget_destroy> window(gtk_window_new(GTK_WINDOW_TOPLEVEL));
    gtk_window_set_title(GTK_WINDOW(window.get()), effect_->get_name().c_str());
    gtk_window_set_resizable(GTK_WINDOW(window.get()), false);
    view_ = effect_->create_view(GTK_WINDOW(window.get()));
    window_ = std::move(window);
    g_signal_connect_swapped(window_.get(), "delete-event", G_CALLBACK(handle_close_request), this);
    gtk_widget_show_all(window_.get());
  }
  gtk_window_present(GTK_WINDOW(window_.get()));
}

void Slot::close_window() {
  view_.reset();
  window_.reset();
}

void Slot::process_audio(void* slot, float* left, float* right, uint32_t frame_count) {
  static_cast<Slot*>(slot)->effect_->process(left, right, frame_count);
}

void Slot::set_control(void* context, uint32_t control_index, float value) {
  const Slot& slot = *static_cast<Slot*>(context);
  const int index = slot.parameter_indices_[control_index];
  if (index != NO_PARAMETER) slot.effect_->set_value(index, value);
}

gboolean Slot::handle_close_request(Slot* slot) {
  slot->close_window();
  return GDK_EVENT_STOP;
}

int Slot::find_parameter_index(const Json& parameter_id) const {
  const std::vector<Parameter>& parameters = effect_->get_parameters();
  for (size_t index = 0; index < parameters.size(); index++) {
    if (parameter_id == parameters[index].id) return index;
  }
  return NO_PARAMETER;
}

}  // namespace tonekiln
