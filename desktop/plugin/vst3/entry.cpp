// Adds the program parameter of programs.h to DPF's objects. Each of those owns a writable table of
// its VST3 methods, in which this file overrides a few before the host sees the object.

#include <src/travesty/edit_controller.h>
#include <src/travesty/factory.h>
#include <src/travesty/unit.h>

#include <mutex>

#include "plugin/vst3/parameter-changes.h"
#include "plugin/vst3/programs.h"

extern "C" void* get_dpf_factory();

namespace tonekiln {
namespace {

/** Some hosts ask `IMidiMapping` for this controller number, and not for a program list. */
constexpr int16_t PROGRAM_CHANGE_CONTROLLER = 130;

/** DPF's own methods, which are the same for all objects of a kind. */
template <typename Methods>
Methods dpf_methods;

template <typename Methods>
Methods& get_writable_methods(void* object) {
  static std::once_flag copy_flag;
  Methods& methods = **static_cast<Methods**>(object);
  std::call_once(copy_flag, [&] { dpf_methods<Methods> = methods; });
  return methods;
}

const v3_edit_controller& dpf_controller = dpf_methods<v3_edit_controller_cpp>.ctrl;

int32_t count_parameters(void* self) { return dpf_controller.get_parameter_count(self) + 1; }

/** The program parameter comes last, because Ardour stores automation by index. */
v3_result get_parameter_info(void* self, int32_t index, v3_param_info* info) {
  const bool is_program = index == dpf_controller.get_parameter_count(self);
  if (!is_program) return dpf_controller.get_parameter_info(self, index, info);
  *info = {.param_id = PROGRAM_PARAMETER_ID,
           .step_count = PROGRAM_COUNT - 1,
           .flags = V3_PARAM_PROGRAM_CHANGE | V3_PARAM_IS_LIST};
  write_vst3_text(info->title, "Program Change");
  write_vst3_text(info->short_title, "Program");
  return V3_OK;
}

template <auto method, typename Result, typename... Arguments>
Result call_with_dpf_id(void* self, v3_param_id id, Arguments... arguments) {
  return (dpf_controller.*method)(self, get_dpf_parameter_id(id), arguments...);
}

v3_result get_midi_assignment(void* self, int32_t bus, int16_t channel, int16_t controller,
                              v3_param_id* id) {
  if (controller != PROGRAM_CHANGE_CONTROLLER) {
    const v3_midi_mapping& mapping = dpf_methods<v3_midi_mapping_cpp>.map;
    return mapping.get_midi_controller_assignment(self, bus, channel, controller, id);
  }
  *id = PROGRAM_PARAMETER_ID;
  return V3_TRUE;
}

v3_result process_block(void* self, v3_process_data* host_data) {
  ParameterChanges changes(host_data->input_params);
  v3_process_data data = *host_data;
  data.input_params = changes.get_interface();
  return dpf_methods<v3_audio_processor_cpp>.proc.process(self, &data);
}

void override_parameter_methods(v3_edit_controller& methods) {
  using Controller = v3_edit_controller;
  methods.get_parameter_count = count_parameters;
  methods.get_parameter_info = get_parameter_info;
  methods.get_parameter_string_for_value =
      call_with_dpf_id<&Controller::get_parameter_string_for_value>;
  methods.get_parameter_value_for_string =
      call_with_dpf_id<&Controller::get_parameter_value_for_string>;
  methods.normalised_parameter_to_plain =
      call_with_dpf_id<&Controller::normalised_parameter_to_plain>;
  methods.plain_parameter_to_normalised =
      call_with_dpf_id<&Controller::plain_parameter_to_normalised>;
  methods.get_parameter_normalised = call_with_dpf_id<&Controller::get_parameter_normalised>;
  methods.set_parameter_normalised = call_with_dpf_id<&Controller::set_parameter_normalised>;
}

template <typename Methods>
v3_result query_interface(void* self, const v3_tuid interface_id, void** interface) {
  if (v3_tuid_match(interface_id, v3_unit_information_iid)) {
    *interface = get_unit_information();
    return V3_OK;
  }
  const v3_result result = dpf_methods<Methods>.query_interface(self, interface_id, interface);
  if (result != V3_OK) return result;
  if (v3_tuid_match(interface_id, v3_audio_processor_iid)) {
    get_writable_methods<v3_audio_processor_cpp>(*interface).proc.process = process_block;
  } else if (v3_tuid_match(interface_id, v3_midi_mapping_iid)) {
    v3_midi_mapping& mapping = get_writable_methods<v3_midi_mapping_cpp>(*interface).map;
    mapping.get_midi_controller_assignment = get_midi_assignment;
  } else if (v3_tuid_match(interface_id, v3_edit_controller_iid)) {
    auto& controller = get_writable_methods<v3_edit_controller_cpp>(*interface);
    controller.query_interface = query_interface<v3_edit_controller_cpp>;
    override_parameter_methods(controller.ctrl);
  }
  return V3_OK;
}

/** The factory's only class is the component, from which hosts get every other interface. */
v3_result create_instance(void* self, const v3_tuid class_id, const v3_tuid interface_id,
                          void** component) {
  const v3_plugin_factory& factory = dpf_methods<v3_plugin_factory_cpp>.v1;
  const v3_result result = factory.create_instance(self, class_id, interface_id, component);
  if (result != V3_OK) return result;
  get_writable_methods<v3_funknown>(*component).query_interface = query_interface<v3_funknown>;
  return V3_OK;
}

}  // namespace
}  // namespace tonekiln

extern "C" [[gnu::visibility("default")]] void* GetPluginFactory() {
  using namespace tonekiln;
  void* factory = get_dpf_factory();
  get_writable_methods<v3_plugin_factory_cpp>(factory).v1.create_instance = create_instance;
  return factory;
}
