#include "plugin/vst3/programs.h"

#include <src/travesty/unit.h>

#include <algorithm>
#include <string>

namespace tonekiln {
namespace {

constexpr int32_t ROOT_UNIT_ID = 0;
constexpr int32_t NO_PARENT_UNIT_ID = -1;
constexpr int32_t PROGRAM_LIST_ID = 1;

template <int value, typename Result, typename... Arguments>
Result return_constant(Arguments...) {
  return value;
}

v3_result query_interface(void* self, const v3_tuid interface_id, void** interface) {
  const bool is_supported = v3_tuid_match(interface_id, v3_funknown_iid) ||
                            v3_tuid_match(interface_id, v3_unit_information_iid);
  *interface = is_supported ? self : nullptr;
  return is_supported ? V3_OK : V3_NO_INTERFACE;
}

v3_result get_unit_info(void*, int32_t unit_index, v3_unit_info* info) {
  if (unit_index != 0) return V3_INVALID_ARG;
  *info = {ROOT_UNIT_ID, NO_PARENT_UNIT_ID, {}, PROGRAM_LIST_ID};
  write_vst3_text(info->name, "Tonekiln");
  return V3_OK;
}

v3_result get_program_list_info(void*, int32_t list_index, v3_program_list_info* info) {
  if (list_index != 0) return V3_INVALID_ARG;
  *info = {PROGRAM_LIST_ID, {}, PROGRAM_COUNT};
  write_vst3_text(info->name, "Current bank");
  return V3_OK;
}

v3_result get_program_name(void*, int32_t, int32_t program_index, v3_str_128 name) {
  write_vst3_text(name, ("Preset " + std::to_string(program_index + 1)).c_str());
  return V3_OK;
}

v3_result get_unit_by_bus(void*, int32_t, int32_t, int32_t, int32_t, int32_t* unit_id) {
  *unit_id = ROOT_UNIT_ID;
  return V3_OK;
}

constexpr v3_unit_information_cpp METHODS{
    {.query_interface = query_interface, .ref = return_constant<1>, .unref = return_constant<1>},
    {.get_unit_count = return_constant<1>,
     .get_unit_info = get_unit_info,
     .get_program_list_count = return_constant<1>,
     .get_program_list_info = get_program_list_info,
     .get_program_name = get_program_name,
     .get_program_info = return_constant<V3_FALSE>,
     .has_program_pitch_names = return_constant<V3_FALSE>,
     .get_program_pitch_name = return_constant<V3_FALSE>,
     .get_selected_unit = return_constant<ROOT_UNIT_ID>,
     .select_unit = return_constant<V3_OK>,
     .get_unit_by_bus = get_unit_by_bus,
     .set_unit_program_data = return_constant<V3_NOT_IMPLEMENTED>}};

}  // namespace

void* get_unit_information() {
  static const v3_unit_information_cpp* object = &METHODS;
  return &object;
}

void write_vst3_text(int16_t* target, const char* text) {
  std::copy_n(text, strlen(text) + 1, target);
}

}  // namespace tonekiln
