// DPF includes this file by name. Projects refer to the identifiers, so they never change.

#pragma once

#define DISTRHO_PLUGIN_BRAND "Tonekiln"
#define DISTRHO_PLUGIN_NAME "Tonekiln"
#define DISTRHO_PLUGIN_URI "urn:tonekiln:rig"
#define DISTRHO_PLUGIN_CLAP_ID "app.tonekiln.rig"

#define DISTRHO_PLUGIN_CLAP_FEATURES "audio-effect", "multi-effects", "distortion", "stereo"
#define DISTRHO_PLUGIN_LV2_CATEGORY "lv2:SimulatorPlugin"
#define DISTRHO_PLUGIN_VST3_CATEGORIES "Fx|Distortion|Stereo"

#define DISTRHO_PLUGIN_NUM_INPUTS 2
#define DISTRHO_PLUGIN_NUM_OUTPUTS 2
#define DISTRHO_PLUGIN_WANT_FULL_STATE 1
#define DISTRHO_PLUGIN_WANT_LATENCY 1
#define DISTRHO_PLUGIN_WANT_MIDI_INPUT 1
#define DISTRHO_PLUGIN_WANT_STATE 1
#define DISTRHO_PLUGIN_WANT_TIMEPOS 1

#define DISTRHO_PLUGIN_HAS_UI 1
#define DISTRHO_PLUGIN_HAS_EMBED_UI 1
#define DISTRHO_PLUGIN_HAS_EXTERNAL_UI 1
#define DISTRHO_PLUGIN_WANT_DIRECT_ACCESS 1
#define DISTRHO_UI_DEFAULT_WIDTH 1040
#define DISTRHO_UI_DEFAULT_HEIGHT 700
#define DISTRHO_UI_USER_RESIZABLE 1
