#include <DistrhoUI.hpp>
#include <optional>

#include "plugin/dpf/tonekiln-plugin.h"
#include "plugin/editor-process.h"
#include "plugin/frame-window.h"

namespace tonekiln {
namespace {

constexpr FrameSize MINIMUM_SIZE{420, 480};
constexpr int MAX_EDITOR_STARTS = 4;
/** A host records automation between the start and the end of a gesture. */
constexpr auto GESTURE_TIMEOUT = std::chrono::milliseconds(400);

/** All of it runs on the host's UI thread. */
class TonekilnUi : public DISTRHO::UI {
 public:
  TonekilnUi() {
    setGeometryConstraints(MINIMUM_SIZE.width, MINIMUM_SIZE.height);
    try {
      frame_.emplace(getParentWindowHandle(), FrameSize{getWidth(), getHeight()}, MINIMUM_SIZE);
    } catch (const std::exception& error) {
      d_stderr("Tonekiln: %s", error.what());
    }
  }

  ~TonekilnUi() override {
    editor_.reset();
    for (HostParameter& parameter : instance_->parameters.automated) parameter.is_held = false;
  }

 private:
  uintptr_t getNativeWindowHandle() const noexcept override {
    return frame_ ? frame_->get_id() : 0;
  }

  // The editor asks the instance for both.
  void parameterChanged(uint32_t, float) override {}
  void stateChanged(const char*, const char*) override {}

  void sizeChanged(uint width, uint height) override {
    if (frame_) frame_->resize({width, height});
  }

  void uiIdle() override {
    if (!editor_ || editor_->has_exited()) start_editor();
    for (uint32_t index = 0; index < AUTOMATED_PARAMETER_COUNT; index++) report_gesture(index);
    if (instance_->parameters.has_unreported_edit.exchange(false)) flip_edit_marker();
  }

  void start_editor() try {
    if (!frame_ || start_count_ == MAX_EDITOR_STARTS) return;
    start_count_++;
    editor_.emplace(*instance_, frame_->get_id());
  } catch (const std::exception& error) {
    d_stderr("Tonekiln: %s", error.what());
  }

  void report_gesture(uint32_t index) {
    HostParameter& parameter = instance_->parameters.automated[index];
    auto& end_time = gesture_end_times_[index];
    if (parameter.is_unreported.exchange(false)) {
      if (!end_time) editParameter(index, true);
      end_time = Clock::now() + GESTURE_TIMEOUT;
      setParameterValue(index, parameter.value);
    } else if (end_time && Clock::now() > *end_time) {
      editParameter(index, false);
      end_time.reset();
      parameter.is_held = false;
    }
  }

  void flip_edit_marker() {
    editParameter(EDIT_MARKER_PARAMETER, true);
    setParameterValue(EDIT_MARKER_PARAMETER, 1 - instance_->parameters.edit_marker);
    editParameter(EDIT_MARKER_PARAMETER, false);
  }

  const std::shared_ptr<Instance> instance_ =
      static_cast<TonekilnPlugin*>(getPluginInstancePointer())->get_instance();
  std::optional<FrameWindow> frame_;
  std::optional<EditorProcess> editor_;
  int start_count_ = 0;
  std::array<std::optional<Clock::time_point>, AUTOMATED_PARAMETER_COUNT> gesture_end_times_;
};

}  // namespace
}  // namespace tonekiln

DISTRHO::UI* DISTRHO::createUI() { return new tonekiln::TonekilnUi(); }
